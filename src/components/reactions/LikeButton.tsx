export function LikeButton(_props: {
  work: { id: string; isLiked: boolean; likeCount: number };
  variant: 'photo' | 'plain';
}) {
  return null;
}
