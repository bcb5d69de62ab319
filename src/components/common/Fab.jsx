import { StyleSheet } from 'react-native';

import { spacing, useTheme } from '../../theme';
import GradientFill from './GradientFill';
import Icon from './Icon';
import Touchable from './Touchable';

const BORDER_RADIUS = 20;

const Fab = ({ label, ...touchableProps }) => {
  const { colors } = useTheme();
  // The ring separates the button from a hero card that scrolls under it.
  const boxShadow = `0 0 0 2px ${colors.background}, 0 6px 14px ${colors.shadow}`;
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.fab, { boxShadow }]}
    >
      <GradientFill borderRadius={BORDER_RADIUS} />
      <Icon name="add" size={30} color="onGradient" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  fab: {
    width: 60,
    height: 60,
    marginRight: spacing.lg,
    marginBottom: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BORDER_RADIUS,
  },
});

export default Fab;
