import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';

export function PageCounter({ index, pageCount }: { index: number; pageCount: number }) {
  if (pageCount < 2) return null;
  return (
    <View>
      <Badge variant="photo" label={`${index + 1} / ${pageCount}`} />
    </View>
  );
}
