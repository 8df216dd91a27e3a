export function DynamicDetailScreen() {
  return null;
}
