import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import Icon from './Icon';
import IconText from './IconText';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useHasLargeText } from './useTextScale';

/** The outlined box that every input shares. */
export const FieldBox = ({
  icon,
  iconColor,
  hasError,
  isFocused,
  style,
  children,
  ...viewProps
}) => {
  const { colors, tones } = useTheme();
  const hasLargeText = useHasLargeText();
  const activeColor = hasError ? tones.error.foreground : colors.primary;
  const boxColors = {
    backgroundColor: colors.surface,
    borderColor: hasError || isFocused ? activeColor : colors.outline,
    boxShadow: isFocused ? `0 0 0 1px ${activeColor}` : undefined,
  };
  return (
    <View {...viewProps} style={[styles.box, boxColors, style]}>
      {icon && !hasLargeText && <Icon name={icon} color={iconColor} />}
      {children}
    </View>
  );
};

/** A FieldBox that displays a picked value, or `placeholder` when there is none. */
export const ValueBox = ({ text, placeholder, trailingIcon, ...boxProps }) => (
  <FieldBox {...boxProps} style={styles.valueBox}>
    <Text color={text ? 'text' : 'textSecondary'} style={styles.value}>
      {text || placeholder}
    </Text>
    {trailingIcon && <Icon name={trailingIcon} />}
  </FieldBox>
);

/** A label above `children`, and `error` or else `hint` below. */
const Field = ({ label, error, hint, style, children }) => {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <View accessible role="alert">
          <IconText icon="alert-circle" color="error">
            {error}
          </IconText>
        </View>
      ) : (
        Boolean(hint) && <Text variant="secondary">{hint}</Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: sizes.cardPadding,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  valueBox: { paddingRight: spacing.md, paddingVertical: spacing.sm },
  value: { flex: 1 },
});

export default Field;
