export function BrowseTypesScreen() {
  return null;
}
