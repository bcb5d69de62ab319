import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { useIsCompact } from './useTextScale';

const HeaderButton = ({
  icon,
  label,
  showLabel = false,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const hasVisibleLabel = !useIsCompact() && showLabel;
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        hasVisibleLabel && styles.pill,
        { backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    >
      <Icon name={icon} size={hasVisibleLabel ? 18 : 22} />
      {hasVisibleLabel && <Text variant="label">{label}</Text>}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
  },
  pill: { paddingHorizontal: sizes.cardPadding, gap: spacing.sm },
});

export default HeaderButton;
