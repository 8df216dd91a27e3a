import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Notice } from '@/components/ui/Notice';

/** Tells an author that their content is hidden. */
export function HiddenNotice({ status }: { status: Schemas['ContentStatus'] }) {
  const { t } = useTranslation();
  if (status !== 'hidden') return null;
  return <Notice icon={EyeOff} iconColor="danger" text={t('common.hiddenNotice')} />;
}
