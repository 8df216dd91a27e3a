export function WorkDetailScreen() {
  return null;
}
