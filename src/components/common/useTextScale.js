import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 330;
const LARGE_FONT_SCALE = 1.5;

/** True when the window is too narrow for side-by-side text at its font scale. */
export const useIsCompact = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
};

/** True when text is large enough that decoration must yield its space. */
export const useHasLargeText = () =>
  useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
