export function CollectionFormScreen() {
  return null;
}
