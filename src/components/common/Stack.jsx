import { View } from 'react-native';

import { spacing } from '../../theme';

/** `gap` is a key of `spacing`. */
const Stack = ({ gap = 'md', style, ...viewProps }) => (
  <View {...viewProps} style={[{ gap: spacing[gap] }, style]} />
);

export default Stack;
