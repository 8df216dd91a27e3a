export function EventPreviewCard(_props: { dynamicId: string }) {
  return null;
}
