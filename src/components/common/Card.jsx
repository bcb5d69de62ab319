import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import Touchable from './Touchable';

const Card = ({ onPress, label, style, ...containerProps }) => {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.divider },
    style,
  ];
  return onPress ? (
    <Touchable
      aria-label={label}
      {...containerProps}
      onPress={onPress}
      style={cardStyle}
    />
  ) : (
    <View {...containerProps} style={cardStyle} />
  );
};

const styles = StyleSheet.create({
  card: {
    padding: sizes.cardPadding,
    gap: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});

export default Card;
