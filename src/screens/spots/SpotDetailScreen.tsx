export function SpotDetailScreen() {
  return null;
}
