export function CollectionDetailScreen() {
  return null;
}
