export { default as ActionMenu, ActionSheet } from './ActionMenu';
export { default as BrandMark } from './BrandMark';
export { default as Button } from './Button';
export { default as Card } from './Card';
export { default as CardGroup, CardSection } from './CardGroup';
export { CheckboxRow, RadioRow, SwitchRow } from './ChoiceRows';
export { default as CodeInput } from './CodeInput';
export { default as Collapsible } from './Collapsible';
export { default as Columns } from './Columns';
export { useConfirm } from './ConfirmProvider';
export { DateField, TimeField } from './DateTimeFields';
export { default as DesignProvider } from './DesignProvider';
export { default as Dialog } from './Dialog';
export { default as EmptyState } from './EmptyState';
export { default as ErrorBoundary } from './ErrorBoundary';
export { default as ErrorState } from './ErrorState';
export { default as Fab } from './Fab';
export { default as Field } from './Field';
export { default as FilterPills } from './FilterPills';
export {
  FormDateField,
  FormField,
  FormSelectField,
  FormTextField,
  FormTimeField,
} from './FormFields';
export { default as HeaderButton } from './HeaderButton';
export { default as HeroCard, HeroPanel } from './HeroCard';
export { default as Icon } from './Icon';
export { default as IconButton } from './IconButton';
export { default as IconText } from './IconText';
export { default as IconTile, Avatar, NumberBadge } from './IconTile';
export { default as ListRow, ListCard } from './ListRow';
export { useLayoutAnimation, useReducedMotion } from './MotionProvider';
export { default as Notice } from './Notice';
export { default as OfflineBanner } from './OfflineBanner';
export { default as PickerButton } from './PickerButton';
export { default as ProgressBar, SegmentBar } from './ProgressBar';
export { default as ReasonDialog } from './ReasonDialog';
export { runAfterDismissal } from './runAfterDismissal';
export { default as Screen } from './Screen';
export { default as SearchField } from './SearchField';
export { default as SectionHeader } from './SectionHeader';
export { default as SegmentedControl } from './SegmentedControl';
export { default as SelectField } from './SelectField';
export { SkeletonList } from './Skeleton';
export { default as Stack } from './Stack';
export { default as StatusChip } from './StatusChip';
export { renderTabBar } from './TabBar';
export { default as Text } from './Text';
export { default as TextAction } from './TextAction';
export { default as TextField } from './TextField';
export { useToast } from './ToastProvider';
export { default as Touchable } from './Touchable';
export { useAnnouncement } from './useAnnouncement';
export { useListProps } from './useListProps';
export { useHasLargeText, useIsCompact } from './useTextScale';
export { useUnsavedChangesGuard } from './useUnsavedChangesGuard';
