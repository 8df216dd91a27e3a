import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/common/useFormatters';

/** The window width, in unscaled text points, from which four values fit on one line. */
const MIN_SINGLE_ROW_WIDTH = 350;

export function CameraCard({ work }: { work: Schemas['WorkDetail'] }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatTime } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const { camera, lens, focalMm, aperture, shutter, iso, capturedAt } = work;
  const exposureValues = [
    {
      label: t('works.fields.focalMmShort'),
      value: focalMm && t('works.millimeters', { value: formatNumber(focalMm) }),
    },
    { label: t('works.fields.aperture'), value: aperture },
    { label: t('works.fields.shutter'), value: shutter },
    { label: t('works.fields.iso'), value: iso },
  ].filter(({ value }) => value);
  if (!camera && !lens && !capturedAt && exposureValues.length === 0) return null;
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;

  /** Reads and formats the camera's clock as UTC, so that no time zone shifts it. */
  function formatCaptureTime(wallClockTime: string): string {
    const instant = `${wallClockTime}Z`;
    const date = formatDate(instant, { dateStyle: 'long', timeZone: 'UTC' });
    return wallClockTime.endsWith('T00:00:00') ? date : `${date} · ${formatTime(instant, 'UTC')}`;
  }

  return (
    <Card className="gap-3 py-3.5">
      {(camera || lens) && (
        <View className="flex-row items-center gap-2.5 px-4">
          <Icon icon={Camera} size={18} color="accentText" />
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            {camera && <Text variant="bodyStrong">{camera}</Text>}
            {lens && (
              <Text variant="secondary" color="textMuted">
                {lens}
              </Text>
            )}
          </View>
        </View>
      )}
      {exposureValues.length > 0 && (
        <View className="flex-row flex-wrap gap-y-3 px-1">
          {exposureValues.map(({ label, value }, index) => (
            <View
              key={label}
              accessible
              className={clsx(
                'grow items-center border-border px-1',
                !isSingleRow && 'w-1/2',
                (isSingleRow ? index > 0 : index % 2 === 1) && 'border-l',
              )}
            >
              <Text variant="cardTitle">{value}</Text>
              <Text variant="label" color="textMuted">
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
      {capturedAt && (
        <View className="flex-row items-center gap-2.5 px-4">
          <Icon icon={Clock} size={18} color="accentText" />
          <Text variant="secondary" color="textMuted" className="flex-1">
            {formatCaptureTime(capturedAt)}
          </Text>
        </View>
      )}
    </Card>
  );
}
