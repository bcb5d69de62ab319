import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { getColor, radii, sizes, spacing, useTheme } from '../../theme';
import GradientFill from './GradientFill';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { useHasLargeText } from './useTextScale';

const getAppearance = (variant, { colors, tones }) =>
  ({
    primary: { color: 'onGradient' },
    tonal: { color: 'primary', backgroundColor: colors.primaryContainer },
    outline: {
      color: 'primary',
      backgroundColor: colors.surface,
      borderColor: colors.divider,
      borderWidth: 1,
    },
    text: { color: 'primary' },
    danger: { color: 'error', backgroundColor: tones.error.background },
  }[variant]);

/** Ignores presses until the promise that `onPress` returns has settled. */
const useExclusivePress = onPress => {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  const handlePress = async () => {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (!result?.then) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  };

  return { isPending, handlePress };
};

const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  style,
  ...touchableProps
}) => {
  const theme = useTheme();
  const hasLargeText = useHasLargeText();
  const { isPending, handlePress } = useExclusivePress(onPress);
  const { color, ...surfaceStyle } = getAppearance(variant, theme);
  const isBusy = loading || isPending;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      onPress={() => {
        if (!isBusy) {
          handlePress();
        }
      }}
      style={[styles.button, surfaceStyle, style]}
    >
      {variant === 'primary' && (
        <GradientFill isHorizontal borderRadius={radii.card} />
      )}
      {isBusy && (
        <View aria-hidden>
          <ActivityIndicator size={18} color={getColor(theme, color)} />
        </View>
      )}
      {icon && !isBusy && !hasLargeText && <Icon name={icon} color={color} />}
      <Text
        variant="bodyStrong"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});

export default Button;
