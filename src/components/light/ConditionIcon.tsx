import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';

import type { Schemas } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { SUNRISE_ELEVATION } from '@/lib/solar/elevationBands';

const ICONS: Record<Schemas['Condition'], [day: LucideIcon, night?: LucideIcon]> = {
  clear: [Sun, Moon],
  mostly_clear: [Sun, Moon],
  partly_cloudy: [CloudSun, CloudMoon],
  overcast: [Cloud],
  fog: [CloudFog],
  drizzle: [CloudDrizzle],
  rain: [CloudRain],
  freezing_rain: [CloudHail],
  snow: [CloudSnow],
  thunderstorm: [CloudLightning],
};

interface ConditionIconProps {
  condition: Schemas['Condition'];
  sunElevation: number;
  size: number;
}

export function ConditionIcon({ condition, sunElevation, size }: ConditionIconProps) {
  const [dayIcon, nightIcon] = ICONS[condition];
  if (!nightIcon) return <Icon icon={dayIcon} size={size} color="textMuted" />;
  return sunElevation < SUNRISE_ELEVATION ? (
    <Icon icon={nightIcon} size={size} color="blueHour" />
  ) : (
    <Icon icon={dayIcon} size={size} color="accentText" />
  );
}
