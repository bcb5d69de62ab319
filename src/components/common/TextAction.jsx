import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** An unpadded text button, for use at the edge of a heading or notice. */
const TextAction = ({
  label,
  icon,
  color = 'primary',
  isUnderlined,
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    {...touchableProps}
    style={[styles.action, style]}
  >
    {icon && <Icon name={icon} size={18} color={color} />}
    <Text
      variant="label"
      color={color}
      style={[styles.label, isUnderlined && styles.underlined]}
    >
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});

export default TextAction;
