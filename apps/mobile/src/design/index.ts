export { ActionSheet, type SheetAction } from './ActionSheet';
export { Avatar } from './Avatar';
export { Badge } from './Badge';
export { BottomSheet } from './BottomSheet';
export { Button } from './Button';
export { Checkbox, CheckboxMark } from './Checkbox';
export { Chip } from './Chip';
export { ChipRow } from './ChipRow';
export { Composer } from './Composer';
export { ConfirmDialog } from './ConfirmDialog';
export { conversationTypeStyles } from './conversationTypes';
export { CountBadge } from './CountBadge';
export { DesignProvider } from './DesignProvider';
export { DraftSheet } from './DraftSheet';
export { EmptyState } from './EmptyState';
export { ErrorBoundary } from './ErrorBoundary';
export { FloatingBar } from './FloatingBar';
export {
  formatCount,
  formatDay,
  formatDuration,
  formatTime,
  formatTimer,
  getDayOffset,
  getLocalDate,
} from './formatting';
export { FormSheet } from './FormSheet';
export { GoBackButton } from './GoBackButton';
export { HEADER_HEIGHT, StackHeader, TabHeader } from './Header';
export { Icon, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { InlineError } from './InlineError';
export { InvertedList, type InvertedListHandle } from './InvertedList';
export { createNavigationTheme } from './libraryThemes';
export { ListRow, ROW_PADDING, SwitchRow } from './ListRow';
export { useReducedMotion } from './motion';
export { OfflineBadge, OfflineContext } from './OfflineBadge';
export { OverlayHost } from './OverlayHost';
export { Panel } from './Panel';
export { PanelList, type PanelSection } from './PanelList';
export { PanelNote } from './PanelNote';
export { ProgressBar } from './ProgressBar';
export { QueryView, type QueryResult } from './QueryView';
export { QuoteBlock } from './QuoteBlock';
export { Screen, ScreenScrollView } from './Screen';
export { SectionLabel } from './SectionLabel';
export { SegmentedControl } from './SegmentedControl';
export { ListSkeleton, Skeleton, SkeletonBlock } from './Skeleton';
export { assignSoftColors, getSoftColorName } from './softColors';
export { Spinner } from './Spinner';
export { Switch } from './Switch';
export { Text } from './Text';
export { TextField } from './TextField';
export { createThemedStyles, useTheme } from './theme';
export { Tile } from './Tile';
export { useToast, useToastClearance } from './ToastProvider';
export {
  COMPACT_FONT_SCALE_LIMIT,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  type ColorName,
  type SoftColorName,
} from './tokens';
export { Touchable } from './Touchable';
export { typography, type TextVariant } from './typography';
export { useErrorToast } from './useErrorToast';
export { useIsMountedRef } from './useIsMountedRef';
export { useIsTextLarge } from './useIsTextLarge';
export { useRefreshControl } from './useRefreshControl';
export { useSubmission } from './useSubmission';
export { Waveform } from './Waveform';
