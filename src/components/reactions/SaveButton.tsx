import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useTranslation } from 'react-i18next';

import type { SaveTargetType } from '@/api/reactions';
import { Button } from '@/components/ui/Button';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useSave, type SaveTarget } from '@/hooks/reactions/useReaction';

import { ReactionButton, type ReactionVariant } from './ReactionButton';

interface SaveButtonProps {
  targetType: SaveTargetType;
  target: SaveTarget;
  variant: ReactionVariant | 'button';
}

export function SaveButton({ targetType, target, variant }: SaveButtonProps) {
  const { t } = useTranslation();
  const { formatShortCount } = useFormatters();
  const save = useSave(targetType, target);
  const label = t('social.reactions.save');
  const countLabel = t('social.reactions.saveCount', { count: save.count });

  if (variant !== 'button') {
    return (
      <ReactionButton
        icon={Bookmark}
        activeColor="accentText"
        label={label}
        countLabel={countLabel}
        variant={variant}
        reaction={save}
      />
    );
  }
  const text = save.isActive ? t('social.reactions.saved') : label;
  return (
    <Button
      role="checkbox"
      aria-checked={save.isActive}
      aria-label={`${label}, ${countLabel}`}
      label={save.count > 0 ? `${text} · ${formatShortCount(save.count)}` : text}
      icon={save.isActive ? BookmarkCheck : Bookmark}
      variant={save.isActive ? 'secondary' : 'primary'}
      onPress={() => {
        if (!save.isActive) void impactAsync(ImpactFeedbackStyle.Light);
        save.toggleReaction();
      }}
    />
  );
}
