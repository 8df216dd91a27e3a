import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { deleteDynamic, type Dynamic } from '@/api/dynamics';
import type { MenuAction } from '@/components/ui/ActionSheet';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useBlockActions } from '@/hooks/accounts/useBlockActions';
import { useDeleteAction } from '@/hooks/common/useDeleteAction';
import { useReportActions } from '@/hooks/moderation/useReportActions';
import { shareLink } from '@/lib/shareLink';

/** Share, then Delete for the author, or Report and Block for everyone else. */
export function useDynamicMenuActions({ id, author, category }: Dynamic): MenuAction[] {
  const { t } = useTranslation();
  const isAuthor = useAccount()?.id === author.id;
  const reportActions = useReportActions({ type: 'dynamic', id, authorId: author.id });
  const blockActions = useBlockActions(author);
  const deleteAction = useDeleteAction({
    confirmation: { title: t('community.deleteTitle'), message: t('community.deleteMessage') },
    successMessage: t('community.deleted'),
    deleteResource: () => deleteDynamic(id),
  });
  const title = `${t(`community.categories.${category}`)} · ${author.displayName}`;
  const shareAction = {
    label: t('common.share'),
    icon: Share2,
    onPress: () => shareLink(title, `posts/${id}`),
  };
  return [shareAction, ...(isAuthor ? [deleteAction] : [...reportActions, ...blockActions])];
}
