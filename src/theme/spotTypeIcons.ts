import Aperture from 'lucide-react-native/icons/aperture';
import Bird from 'lucide-react-native/icons/bird';
import Building2 from 'lucide-react-native/icons/building-2';
import Drama from 'lucide-react-native/icons/drama';
import Drone from 'lucide-react-native/icons/drone';
import Landmark from 'lucide-react-native/icons/landmark';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Mountain from 'lucide-react-native/icons/mountain';
import Ship from 'lucide-react-native/icons/ship';
import TrainFront from 'lucide-react-native/icons/train-front';
import UserRound from 'lucide-react-native/icons/user-round';

export const spotTypeIcons = {
  railway: TrainFront,
  urban: Building2,
  nature: Mountain,
  architecture: Landmark,
  culture: Drama,
  nightscape: MoonStar,
  portrait: UserRound,
  wildlife: Bird,
  transport: Ship,
  aerial: Drone,
  other: Aperture,
};

export const SPOT_TYPES = Object.keys(spotTypeIcons) as (keyof typeof spotTypeIcons)[];
