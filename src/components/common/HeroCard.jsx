import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import Card from './Card';
import GradientFill from './GradientFill';

/** A darker inset area of a HeroCard. */
export const HeroPanel = ({ style, ...viewProps }) => (
  <View
    {...viewProps}
    style={[
      styles.panel,
      { backgroundColor: useTheme().colors.heroPanel },
      style,
    ]}
  />
);

const HeroCard = ({ children, ...cardProps }) => (
  <Card {...cardProps} style={styles.card}>
    <GradientFill />
    <View
      style={[styles.highlight, { backgroundColor: useTheme().gradient[1] }]}
    />
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: {
    padding: 18,
    gap: spacing.sm,
    borderRadius: radii.hero,
    borderWidth: 0,
    overflow: 'hidden',
  },
  // The gradient's own end colour, so that text keeps its contrast over it.
  highlight: {
    position: 'absolute',
    top: -85,
    right: -60,
    width: 190,
    height: 190,
    opacity: 0.75,
    borderRadius: radii.full,
  },
  panel: { padding: spacing.md, borderRadius: radii.field },
});

export default HeroCard;
