// Each icon is imported by path, because the package root bundles all of them.
import aperture from 'lucide-react-native/icons/aperture';
import arrowLeft from 'lucide-react-native/icons/arrow-left';
import arrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import award from 'lucide-react-native/icons/award';
import calendar from 'lucide-react-native/icons/calendar';
import chartPie from 'lucide-react-native/icons/chart-pie';
import check from 'lucide-react-native/icons/check';
import checkCheck from 'lucide-react-native/icons/check-check';
import chevronDown from 'lucide-react-native/icons/chevron-down';
import chevronLeft from 'lucide-react-native/icons/chevron-left';
import chevronRight from 'lucide-react-native/icons/chevron-right';
import chevronsLeft from 'lucide-react-native/icons/chevrons-left';
import chevronsRight from 'lucide-react-native/icons/chevrons-right';
import circleAlert from 'lucide-react-native/icons/circle-alert';
import circleDot from 'lucide-react-native/icons/circle-dot';
import clock from 'lucide-react-native/icons/clock';
import cloudOff from 'lucide-react-native/icons/cloud-off';
import columns from 'lucide-react-native/icons/columns-2';
import creditCard from 'lucide-react-native/icons/credit-card';
import equal from 'lucide-react-native/icons/equal';
import equalApproximately from 'lucide-react-native/icons/equal-approximately';
import externalLink from 'lucide-react-native/icons/external-link';
import eyeOff from 'lucide-react-native/icons/eye-off';
import fileText from 'lucide-react-native/icons/file-text';
import folder from 'lucide-react-native/icons/folder';
import funnel from 'lucide-react-native/icons/funnel';
import hardDrive from 'lucide-react-native/icons/hard-drive';
import heart from 'lucide-react-native/icons/heart';
import imageOff from 'lucide-react-native/icons/image-off';
import images from 'lucide-react-native/icons/images';
import infinity from 'lucide-react-native/icons/infinity';
import info from 'lucide-react-native/icons/info';
import loader from 'lucide-react-native/icons/loader';
import lock from 'lucide-react-native/icons/lock';
import rotateCcw from 'lucide-react-native/icons/rotate-ccw';
import scanSearch from 'lucide-react-native/icons/scan-search';
import settings from 'lucide-react-native/icons/settings';
import shieldCheck from 'lucide-react-native/icons/shield-check';
import slidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import sparkles from 'lucide-react-native/icons/sparkles';
import trash from 'lucide-react-native/icons/trash-2';
import triangleAlert from 'lucide-react-native/icons/triangle-alert';
import userX from 'lucide-react-native/icons/user-x';
import wifiOff from 'lucide-react-native/icons/wifi-off';
import x from 'lucide-react-native/icons/x';

export const ICONS = {
  aperture,
  arrowLeft,
  arrowUpDown,
  award,
  calendar,
  chartPie,
  check,
  checkCheck,
  chevronDown,
  chevronLeft,
  chevronRight,
  chevronsLeft,
  chevronsRight,
  circleAlert,
  circleDot,
  clock,
  cloudOff,
  columns,
  creditCard,
  equal,
  equalApproximately,
  externalLink,
  eyeOff,
  fileText,
  folder,
  funnel,
  hardDrive,
  heart,
  imageOff,
  images,
  infinity,
  info,
  loader,
  lock,
  rotateCcw,
  scanSearch,
  settings,
  shieldCheck,
  slidersHorizontal,
  sparkles,
  trash,
  triangleAlert,
  userX,
  wifiOff,
  x,
};
