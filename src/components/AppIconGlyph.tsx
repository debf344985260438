import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ClipboardPenLine from 'lucide-react-native/icons/clipboard-pen-line';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Gem from 'lucide-react-native/icons/gem';
import GitBranch from 'lucide-react-native/icons/git-branch';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Hash from 'lucide-react-native/icons/hash';
import Heading from 'lucide-react-native/icons/heading';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import Inbox from 'lucide-react-native/icons/inbox';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Link from 'lucide-react-native/icons/link';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Signature from 'lucide-react-native/icons/signature';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Star from 'lucide-react-native/icons/star';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import Type from 'lucide-react-native/icons/type';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { usePalette, type ColorRole } from '../theme';

const GLYPHS = {
  account: UserRound,
  add: Plus,
  back: ArrowLeft,
  camera: Camera,
  check: Check,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  chevronUp: ChevronUp,
  close: X,
  condition: GitBranch,
  copy: Copy,
  date: Calendar,
  delete: Trash,
  download: Download,
  drag: GripVertical,
  edit: Pencil,
  erase: Eraser,
  error: CircleAlert,
  event: Ticket,
  fill: ClipboardPenLine,
  filter: ListFilter,
  form: ClipboardList,
  hide: EyeOff,
  image: Image,
  incident: TriangleAlert,
  info: Info,
  job: Wrench,
  link: Link,
  lock: Lock,
  longText: TextAlignStart,
  mail: Mail,
  moveDown: ArrowDown,
  moveUp: ArrowUp,
  multiChoice: SquareCheck,
  number: Hash,
  offline: WifiOff,
  paste: ClipboardPaste,
  pdf: FileText,
  play: Play,
  premium: Gem,
  preview: Eye,
  property: House,
  rating: Star,
  responses: Inbox,
  retry: RefreshCw,
  search: Search,
  section: Heading,
  settings: Settings,
  share: Share2,
  shortText: Type,
  signOut: LogOut,
  signature: Signature,
  singleChoice: CircleDot,
  stop: CircleStop,
  subtract: Minus,
  success: CircleCheck,
  support: LifeBuoy,
  survey: ChartBar,
  switchCamera: SwitchCamera,
  undo: Undo2,
  upload: CloudUpload,
  vehicle: Truck,
  video: Video,
};

export type AppIconName = keyof typeof GLYPHS;

export interface AppIconProps {
  name: AppIconName;
  color?: ColorRole;
  size?: number;
  isFilled?: boolean;
}

export default function AppIconGlyph({
  name,
  color = 'onSurfaceVariant',
  size = 24,
  isFilled,
}: AppIconProps) {
  const colorValue = usePalette()[color];
  const LucideIcon = GLYPHS[name];
  return (
    <LucideIcon
      color={colorValue}
      fill={isFilled ? colorValue : 'none'}
      size={size}
      aria-hidden
    />
  );
}
