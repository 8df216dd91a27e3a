import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useAccount } from '@/hooks/accounts/useAccount';
import { useOpenWorkForm } from '@/hooks/works/useOpenWorkForm';

/** Asks the author of a spot that has no cover for its first photo. */
export function FirstPhotoPrompt({ spot }: { spot: Schemas['SpotDetail'] }) {
  const { t } = useTranslation();
  const openWorkForm = useOpenWorkForm(spot.id);
  const isAuthor = useAccount()?.id === spot.author.id;
  if (!isAuthor || spot.cover || spot.status !== 'active') return null;
  return (
    <Notice
      icon={ImagePlus}
      text={t('editing.firstPhoto')}
      action={<TextButton label={t('editing.addPhoto')} onPress={openWorkForm} />}
    />
  );
}
