export function SpotFormScreen() {
  return null;
}
