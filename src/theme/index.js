export { createTheme, getColor } from './createTheme';
export { radii, sizes, spacing } from './metrics';
export {
  default as ThemeProvider,
  useNavigationTheme,
  useTheme,
} from './ThemeProvider';
export { fontFamilies, typography } from './typography';
