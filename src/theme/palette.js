export const rolePalettes = {
  participant: {
    gradient: ['#00592A', '#08843F'],
    light: { foreground: '#006B2C', background: '#E3F4EA' },
    dark: { foreground: '#6EDC9B', background: '#143324' },
  },
  coordinator: {
    gradient: ['#003A9B', '#0B6BDB'],
    light: { foreground: '#004AC6', background: '#E5EEFD' },
    dark: { foreground: '#8DB8FF', background: '#15294A' },
  },
};

export const fixedColors = {
  onGradient: '#FFFFFF',
  heroPanel: 'rgba(0, 0, 0, 0.22)',

  badge: '#C5261B',
  scrim: 'rgba(6, 10, 16, 0.6)',
  shadow: 'rgba(6, 10, 16, 0.18)',
};

export const schemePalettes = {
  light: {
    colors: {
      background: '#F7F8FC',
      surface: '#FFFFFF',
      raisedSurface: '#FFFFFF',
      divider: '#E6E8F0',
      outline: '#7B8494',
      text: '#111827',
      textSecondary: '#566070',
      onPrimary: '#FFFFFF',
      meshStart: '#BDEBD3',
      meshEnd: '#CFDFFC',
    },
    tones: {
      warning: { foreground: '#8A4B00', background: '#FFF1D6' },
      error: { foreground: '#B42318', background: '#FDE8E6' },
      info: { foreground: '#004AC6', background: '#E5EEFD' },
      accent: { foreground: '#5B35B5', background: '#EFE9FC' },
      neutral: { foreground: '#47505F', background: '#ECEEF4' },
    },
  },
  dark: {
    colors: {
      background: '#0E1318',
      surface: '#171D24',
      raisedSurface: '#414C5B',
      divider: '#262E38',
      outline: '#76808F',
      text: '#F2F4F7',
      textSecondary: '#A7B0BD',
      onPrimary: '#0E1318',
      meshStart: '#123524',
      meshEnd: '#14264A',
    },
    tones: {
      warning: { foreground: '#FFC670', background: '#3A2A10' },
      error: { foreground: '#FF9C92', background: '#401C1A' },
      info: { foreground: '#8DB8FF', background: '#15294A' },
      accent: { foreground: '#C4B0FA', background: '#2A2148' },
      neutral: { foreground: '#C3CAD5', background: '#262E38' },
    },
  },
};
