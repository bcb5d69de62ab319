import { fixedColors, rolePalettes, schemePalettes } from './palette';

/**
 * @param {'participant' | 'coordinator'} role
 * @param {'light' | 'dark'} scheme
 */
export const createTheme = (role, scheme) => {
  const { gradient, [scheme]: primary, light } = rolePalettes[role];
  const { colors, tones } = schemePalettes[scheme];
  return {
    role,
    isDark: scheme === 'dark',
    gradient,
    colors: {
      ...fixedColors,
      ...colors,
      primary: primary.foreground,
      primaryContainer: primary.background,
    },
    tones: {
      ...tones,
      primary,
      onHero: {
        foreground: light.foreground,
        background: fixedColors.onGradient,
      },
    },
  };
};

/** Resolves `name`, a key of `theme.colors` or `theme.tones`, to a colour. */
export const getColor = (theme, name) => {
  const color = theme.colors[name] ?? theme.tones[name]?.foreground;
  if (!color) {
    throw new Error(`Unknown theme colour: name=${name}`);
  }
  return color;
};
