import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AuthorRow } from '@/components/layout/AuthorRow';
import { Button } from '@/components/ui/Button';
import { useBlockMutation } from '@/hooks/accounts/useBlockActions';
import { useFormatters } from '@/hooks/common/useFormatters';

export function BlockedUserRow({ user }: { user: Schemas['BlockedUser'] }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { mutate, isPending, variables } = useBlockMutation();
  return (
    <View className="flex-row items-center justify-between gap-3 py-2">
      <AuthorRow user={user} caption={formatAge(user.blockedAt)} />
      <Button
        label={t('accounts.block.unblock')}
        aria-label={t('accounts.block.unblockUser', { name: user.displayName })}
        variant="secondary"
        isCompact
        // The list recycles rows, so the pending request can belong to another user.
        isLoading={isPending && variables.user.id === user.id}
        onPress={() => mutate({ user, isBlocked: false })}
      />
    </View>
  );
}
