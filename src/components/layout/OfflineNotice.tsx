import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/common/useIsOnline';

export function OfflineNotice() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-accentSoft py-1.5">
      <Icon icon={WifiOff} size={14} color="accentText" />
      <Text variant="badge" color="accentText">
        {t('common.offline')}
      </Text>
    </View>
  );
}
