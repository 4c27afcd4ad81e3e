import Archive from 'lucide-react-native/icons/archive';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Boxes from 'lucide-react-native/icons/boxes';
import Calendar from 'lucide-react-native/icons/calendar';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Database from 'lucide-react-native/icons/database';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Info from 'lucide-react-native/icons/info';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Menu from 'lucide-react-native/icons/menu';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { View } from 'react-native';
import { useIsFirstFrame } from '../hooks/useIsFirstFrame';
import { sizes } from '../theme';
import { TEXT_COLORS } from './AppText';

const ICONS = {
  Archive,
  ArrowLeft,
  Bell,
  BellOff,
  Boxes,
  Calendar,
  CameraOff,
  Check,
  ChevronDown,
  ChevronRight,
  ChevronUp,
  CircleAlert,
  ClipboardList,
  Clock,
  Database,
  FileDown,
  FileUp,
  Info,
  LogIn,
  LogOut,
  MapPin,
  Menu,
  MessageSquarePlus,
  PackageOpen,
  Pencil,
  Plus,
  ScanBarcode,
  Search,
  SearchX,
  Settings,
  Share2,
  Square,
  SquareCheck,
  Tag,
  Trash2,
  TriangleAlert,
  User,
  Wrench,
  X,
  Zap,
};

/** Decorative: the text or the control beside it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  color = 'primary',
  size = sizes.icon,
  style,
}) {
  const Glyph = ICONS[name];
  // Each stroke is a view, so a new glyph mounts after the text around it.
  const hasGlyph = !useIsFirstFrame();
  return (
    <View aria-hidden style={[{ width: size, height: size }, style]}>
      {hasGlyph && <Glyph color={TEXT_COLORS[color]} size={size} />}
    </View>
  );
});
