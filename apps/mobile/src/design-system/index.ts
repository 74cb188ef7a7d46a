export { View, XStack, YStack } from 'tamagui';

export { Button } from './controls/Button';
export { Chip, ChipRow, type ChipProps } from './controls/Chip';
export { IconButton } from './controls/IconButton';
export type { Option } from './controls/option';
export { SegmentedControl } from './controls/SegmentedControl';
export { Switch } from './controls/Switch';
export { TextButton } from './controls/TextButton';
export { DesignSystemProvider } from './DesignSystemProvider';
export { Banner } from './feedback/Banner';
export { EmptyState } from './feedback/EmptyState';
export { ErrorState } from './feedback/ErrorState';
export { Footnote } from './feedback/Footnote';
export { Skeleton, SkeletonList } from './feedback/Skeleton';
export { DatePicker } from './fields/DatePicker';
export { FieldError } from './fields/FieldFrame';
export { NumberField } from './fields/NumberField';
export { NumberKeys } from './fields/NumberKeys';
export { OptionPicker } from './fields/OptionPicker';
export { SearchField } from './fields/SearchField';
export { SelectField } from './fields/SelectField';
export { TextField, type TextFieldProps } from './fields/TextField';
export { FormDateField, FormNumberField, FormSelectField, FormTextField } from './forms/FormFields';
export { numberTextSchema, quantityTextSchema } from './forms/numberSchemas';
export { useFormField } from './forms/useFormField';
export { useZodForm } from './forms/useZodForm';
export { Columns } from './layout/Columns';
export { PlainScreen } from './layout/PlainScreen';
export { StackScreen } from './layout/StackScreen';
export { TabNoticeContext } from './layout/tabNoticeContext';
export { TabScreen } from './layout/TabScreen';
export { SIDE_RAIL_WIDTH, TAB_BAR_HEIGHT, useLayout } from './layout/useLayout';
export { ActionRow } from './lists/ActionRow';
export { Divider } from './lists/Divider';
export { GroupedRow } from './lists/GroupedRow';
export { ListGroup } from './lists/ListGroup';
export { ListRow } from './lists/ListRow';
export { SectionLabel } from './lists/SectionLabel';
export { Sheet } from './overlays/Sheet';
export { useConfirm } from './overlays/useConfirm';
export { useToast } from './overlays/useToast';
export { Card } from './primitives/Card';
export { Icon, type IconName } from './primitives/Icon';
export { IconTile } from './primitives/IconTile';
export { Logo } from './primitives/Logo';
export { Text } from './primitives/Text';
export { Touchable } from './primitives/Touchable';
export { TranslucentSurface } from './primitives/TranslucentSurface';
export { PALETTES, TONES, type ColorScheme, type Palette, type Tone } from './theme/colors';
export {
  MIN_TOUCH_SIZE,
  MOTION_DURATION_MS,
  RADII,
  SCREEN_GAP,
  SCREEN_MARGIN,
  SHADOWS,
} from './theme/metrics';
export { FONT_ASSETS, MAX_CAPTION_SCALE } from './theme/typography';
export { useColors } from './theme/useColors';
