import Ionicons from '@react-native-vector-icons/ionicons/static';

import { StyleSheet } from 'react-native';

import { getColor, useTheme } from '../../theme';

/** Decorative: the control or text beside it carries the accessible name. */
const Icon = ({ name, size = 20, color = 'text' }) => (
  <Ionicons
    aria-hidden
    name={name}
    size={size}
    color={getColor(useTheme(), color)}
    style={styles.icon}
  />
);

const styles = StyleSheet.create({ icon: { position: 'relative' } });

export default Icon;
