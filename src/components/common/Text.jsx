import { Text as PaperText } from 'react-native-paper';

import { getColor, useTheme } from '../../theme';
import { useHasLargeText } from './useTextScale';

// Scaled up, these styles would break words across lines, so each steps down.
const LARGE_TEXT_VARIANTS = {
  display: 'title',
  title: 'subheadline',
  headline: 'section',
  shareTitle: 'subheadline',
};

/** `variant` is a key of `typography`; `color` is a theme colour or tone name. */
const Text = ({
  variant = 'body',
  color = variant === 'secondary' ? 'textSecondary' : 'text',
  align,
  style,
  ...textProps
}) => {
  const theme = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <PaperText
      {...textProps}
      variant={(hasLargeText && LARGE_TEXT_VARIANTS[variant]) || variant}
      style={[
        { color: getColor(theme, color) },
        align && { textAlign: align },
        style,
      ]}
    />
  );
};

export default Text;
