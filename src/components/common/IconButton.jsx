import { StyleSheet } from 'react-native';

import { sizes } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({
  icon,
  label,
  color = 'textSecondary',
  style,
  ...touchableProps
}) => (
  <Touchable
    {...touchableProps}
    aria-label={label}
    style={[styles.button, style]}
  >
    <Icon name={icon} size={22} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
