export function SaveButton(_props: {
  targetType: 'spot' | 'work' | 'collection';
  target: { id: string; isSaved: boolean; saveCount: number };
  variant: 'photo' | 'plain' | 'button';
}) {
  return null;
}
