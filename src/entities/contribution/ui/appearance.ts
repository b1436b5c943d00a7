import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Flag from 'lucide-react-native/icons/flag';
import HousePlus from 'lucide-react-native/icons/house-plus';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Minus from 'lucide-react-native/icons/minus';
import Move from 'lucide-react-native/icons/move';
import Pencil from 'lucide-react-native/icons/pencil';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type {Tone} from '@/components/ui/tones';

import type {ChangeKind} from '../model/diffBuildingData';
import type {ContributionKind, DisplayStatus} from '../model/types';

interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

export const kindAppearances: Record<ContributionKind, Appearance> = {
  new_building: {icon: HousePlus, tone: 'success'},
  edit: {icon: PencilLine, tone: 'info'},
  request: {icon: MessageSquarePlus, tone: 'neutral'},
  report: {icon: Flag, tone: 'warning'},
};

export const statusAppearances: Record<DisplayStatus, Appearance> = {
  queued: {icon: CloudUpload, tone: 'info'},
  failed: {icon: CircleAlert, tone: 'danger'},
  pending: {icon: Clock, tone: 'warning'},
  approved: {icon: CircleCheck, tone: 'success'},
  rejected: {icon: CircleX, tone: 'danger'},
  withdrawn: {icon: Undo2, tone: 'neutral'},
};

export const changeAppearances: Record<ChangeKind, Appearance> = {
  added: {icon: Plus, tone: 'success'},
  changed: {icon: Pencil, tone: 'info'},
  moved: {icon: Move, tone: 'warning'},
  removed: {icon: Minus, tone: 'danger'},
};
