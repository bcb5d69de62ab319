import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { useIsCompact } from './useTextScale';

/** Lays its children out in equal columns, or in one column when compact. */
const Columns = ({ children }) => {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.container, !isCompact && styles.row]}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={!isCompact && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});

export default Columns;
