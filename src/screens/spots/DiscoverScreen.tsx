import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { StateMessage } from '@/components/ui/StateMessage';
import { TextField } from '@/components/ui/TextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Chip, ChipRow } from '@/components/ui/Chip';
export function DiscoverScreen() {
  return (
    <Screen>
      <TabHeader title="Discover" />
      <SegmentedControl
        value="a"
        onChange={() => {}}
        segments={[
          { value: 'a', label: 'Spots' },
          { value: 'b', label: 'Works' },
        ]}
      />
      <ChipRow>
        <Chip label="All" isSelected onPress={() => {}} />
        <Chip label="Railway" icon={MapPinPlus} onPress={() => {}} />
      </ChipRow>
      <TextField label="Name" value="hello" characterLimit={80} />
      <StateMessage
        icon={MapPinPlus}
        title="No spots"
        message="Drop a pin"
        action={{ label: 'Go', onPress() {} }}
      />
    </Screen>
  );
}
