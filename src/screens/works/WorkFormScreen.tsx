export function WorkFormScreen() {
  return null;
}
