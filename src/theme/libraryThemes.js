import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper';

import { fontFamilies, typography } from './typography';

const createFont = fontFamily => ({ fontFamily, fontWeight: 'normal' });

const paperFonts = {
  ...configureFonts({ config: createFont(fontFamilies.medium) }),
  ...typography,
};

export const createPaperTheme = ({ isDark, colors, tones }) => {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: paperFonts,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: tones.neutral.background,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.badge,
      onError: colors.onGradient,
      backdrop: colors.scrim,
    },
  };
};

export const createNavigationTheme = ({ isDark, colors }) => ({
  ...(isDark ? DarkTheme : DefaultTheme),
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.badge,
  },
  fonts: {
    regular: createFont(fontFamilies.medium),
    medium: createFont(fontFamilies.medium),
    bold: createFont(fontFamilies.bold),
    heavy: createFont(fontFamilies.extraBold),
  },
});
