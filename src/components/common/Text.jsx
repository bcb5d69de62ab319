import { Text as PaperText } from 'react-native-paper';

import { getColor, useTheme } from '../../theme';

/** `variant` is a key of `typography`; `color` is a theme colour or tone name. */
const Text = ({
  variant = 'body',
  color = variant === 'secondary' ? 'textSecondary' : 'text',
  align,
  style,
  ...textProps
}) => (
  <PaperText
    {...textProps}
    variant={variant}
    style={[
      { color: getColor(useTheme(), color) },
      align && { textAlign: align },
      style,
    ]}
  />
);

export default Text;
