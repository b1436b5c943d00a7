import type {LucideIcon} from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BellRing from 'lucide-react-native/icons/bell-ring';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Fence from 'lucide-react-native/icons/fence';
import Footprints from 'lucide-react-native/icons/footprints';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Route from 'lucide-react-native/icons/route';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import SquareParking from 'lucide-react-native/icons/square-parking';

import type {Availability, Marker, Step} from './types';

export const markerIcons: Record<Marker['type'], LucideIcon> = {
  parking: SquareParking,
  door: DoorOpen,
  access: Fence,
  elevator: ArrowUpDown,
  trolley_ramp: ShoppingCart,
};

export const stepIcons: Record<Step['kind'], LucideIcon> = {
  approach: Footprints,
  doorbell: BellRing,
  door: DoorOpen,
  elevator: ArrowUpDown,
  floor: Layers,
  corridor: Route,
  handover: PackageCheck,
};

export const availabilityIcons: Record<Availability, LucideIcon> = {
  available: Lock,
  unlocked: LockOpen,
  no_data: MapPin,
};
