import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { sizes, spacing } from '../../theme';
import Card from './Card';

/** Padded custom content inside a CardGroup. */
export const CardSection = ({ style, ...viewProps }) => (
  <View {...viewProps} style={[styles.section, style]} />
);

/** One card with a divider between each pair of direct children. */
const CardGroup = ({ children, ...viewProps }) => (
  <Card {...viewProps} style={styles.group}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider bold style={styles.divider} />}
        {child}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  group: { padding: 0, paddingVertical: 2, gap: 0 },
  divider: { marginHorizontal: sizes.cardPadding },
  section: {
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: spacing.md,
    gap: spacing.sm,
  },
});

export default CardGroup;
