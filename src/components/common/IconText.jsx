import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, typography } from '../../theme';
import Icon from './Icon';
import Text from './Text';

/** Text with a small icon centred on its first line. */
const IconText = ({
  icon,
  variant = 'secondary',
  color = variant === 'secondary' ? 'textSecondary' : 'text',
  children,
}) => {
  const { fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = typography[variant];
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: lineHeight * fontScale }]}>
        <Icon name={icon} size={fontSize + 2} color={color} />
      </View>
      <Text variant={variant} color={color} style={styles.text}>
        {children}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});

export default IconText;
