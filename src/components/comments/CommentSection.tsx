export function CommentSection(_props: {
  targetType: 'spot' | 'work' | 'collection' | 'dynamic';
  target: { id: string; commentCount: number };
}) {
  return null;
}
