import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import Card from './Card';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';
import { useHasLargeText, useIsCompact } from './useTextScale';

const RowContent = ({
  title,
  subtitle,
  icon,
  isDestructive,
  tone = isDestructive ? 'error' : 'primary',
  leading,
  trailing,
  control,
  trailingIcon,
  trailingIconColor = 'textSecondary',
  children,
}) => {
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  return (
    <>
      {!hasLargeText && leading}
      {!hasLargeText && icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        {hasLargeText && leading && (
          <View style={styles.stacked}>{leading}</View>
        )}
        <Text variant="rowTitle" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
        {children}
        {isCompact && trailing && (
          <View style={styles.stacked}>{trailing}</View>
        )}
      </View>
      {!isCompact && trailing && <View>{trailing}</View>}
      {control}
      {trailingIcon && (
        <Icon name={trailingIcon} size={22} color={trailingIconColor} />
      )}
    </>
  );
};

/**
 * `trailing` moves under the text when the layout is compact; `control` and
 * `trailingIcon` stay at the end of the row.
 */
const ListRow = ({
  onPress,
  label,
  disabled,
  alignTop,
  hasChevron,
  touchableProps,
  style,
  ...contentProps
}) => {
  const { title, subtitle, trailing, control, trailingIcon } = contentProps;
  const rowStyle = [styles.row, alignTop && styles.alignTop, style];
  const isChevronVisible =
    hasChevron ?? (Boolean(onPress) && !trailing && !control && !trailingIcon);
  const content = (
    <>
      <RowContent {...contentProps} />
      {isChevronVisible && (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={label ?? [title, subtitle].filter(Boolean).join(', ')}
      {...touchableProps}
      onPress={onPress}
      disabled={disabled}
      style={rowStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
};

/** A ListRow in its own card. `footer` spans the card, outside the pressable row. */
export const ListCard = ({ footer, style, ...rowProps }) => (
  <Card style={[styles.card, style]}>
    <ListRow {...rowProps} style={styles.cardRow} />
    {footer && <View style={styles.footer}>{footer}</View>}
  </Card>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.md,
  },
  alignTop: { alignItems: 'flex-start' },
  text: { flex: 1, gap: 1 },
  stacked: { flexDirection: 'row', marginVertical: spacing.xs },
  card: { padding: 0, gap: 0 },
  cardRow: { paddingVertical: sizes.cardPadding },
  footer: {
    paddingHorizontal: sizes.cardPadding,
    paddingBottom: sizes.cardPadding,
    gap: spacing.sm,
  },
});

export default ListRow;
