import { openURL } from 'expo-linking';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { SpotSaveButton } from '@/components/collections/SpotSaveButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { Button } from '@/components/ui/Button';
import { buildDirectionsUrl } from '@/lib/directions';
import { showToast } from '@/stores/feedbackStore';

export function SpotActionBar({ spot }: { spot: Schemas['SpotDetail'] }) {
  const { t } = useTranslation();

  function openDirections(): void {
    openURL(buildDirectionsUrl(spot, Platform.OS)).catch(() => showToast(t('spots.noMapsApp')));
  }

  return (
    <BottomBar>
      <View className="flex-row gap-2.5">
        <Button
          label={t('spots.directions')}
          icon={Navigation}
          className="flex-1"
          onPress={openDirections}
        />
        <SpotSaveButton spot={spot} />
      </View>
    </BottomBar>
  );
}
