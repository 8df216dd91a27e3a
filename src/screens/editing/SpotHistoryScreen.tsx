export function SpotHistoryScreen() {
  return null;
}
