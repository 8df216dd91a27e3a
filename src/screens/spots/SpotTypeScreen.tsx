export function SpotTypeScreen() {
  return null;
}
