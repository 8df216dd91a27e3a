export function MessageUserButton(_props: { userId: string }) {
  return null;
}
