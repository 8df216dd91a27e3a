import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { useLike, type LikeTarget } from '@/hooks/reactions/useReaction';

import { ReactionButton, type ReactionVariant } from './ReactionButton';

export function LikeButton({ work, variant }: { work: LikeTarget; variant: ReactionVariant }) {
  const { t } = useTranslation();
  const like = useLike(work);
  return (
    <ReactionButton
      icon={Heart}
      activeColor="danger"
      label={t('social.reactions.like')}
      countLabel={t('social.reactions.likeCount', { count: like.count })}
      variant={variant}
      reaction={like}
    />
  );
}
