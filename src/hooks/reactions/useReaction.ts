import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { saveKeys, sendReaction, type Reaction, type SaveTargetType } from '@/api/reactions';
import { requireAccount } from '@/hooks/accounts/requireAccount';
import { useAccount } from '@/hooks/accounts/useAccount';
import { describeError } from '@/i18n/errorMessages';
import { useAccountStore } from '@/stores/accountStore';
import { showToast } from '@/stores/feedbackStore';
import { useReactionStore, writeReaction } from '@/stores/reactionStore';

export interface LikeTarget {
  id: string;
  isLiked: boolean;
  likeCount: number;
}

export interface SaveTarget {
  id: string;
  isSaved: boolean;
  saveCount: number;
}

function getStoreKey(userId: string | undefined, { kind, targetId }: Reaction): string {
  return `${userId}:${kind}:${targetId}`;
}

function useReaction(reaction: Reaction, wasActive: boolean, fetchedCount: number) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const storeKey = getStoreKey(useAccount()?.id, reaction);
  const isActive = useReactionStore((entries) => entries[storeKey]?.isActive) ?? wasActive;

  async function sendValue(value: boolean): Promise<void> {
    await sendReaction(reaction, value);
    if (reaction.kind === 'save') void queryClient.invalidateQueries({ queryKey: saveKeys.all });
  }

  function toggleReaction(): void {
    requireAccount(reaction.kind, () => {
      // A visitor signs in before this callback runs, so `storeKey` can be out of date.
      const key = getStoreKey(useAccountStore.getState().account?.id, reaction);
      writeReaction(key, !isActive, sendValue).catch((error: unknown) =>
        showToast(t(`social.reactions.failed.${reaction.kind}`, { reason: describeError(error) })),
      );
    });
  }

  return { isActive, count: fetchedCount + Number(isActive) - Number(wasActive), toggleReaction };
}

export function useLike(work: LikeTarget) {
  const reaction: Reaction = { kind: 'like', targetType: 'work', targetId: work.id };
  return useReaction(reaction, work.isLiked, work.likeCount);
}

export function useSave(targetType: SaveTargetType, target: SaveTarget) {
  const reaction: Reaction = { kind: 'save', targetType, targetId: target.id };
  return useReaction(reaction, target.isSaved, target.saveCount);
}
