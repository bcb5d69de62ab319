import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useTheme } from '../../theme';

const ItemSeparator = () => <View style={styles.separator} />;

/** The bottom safe-area inset, or 0 when a tab bar already covers it. */
export const useBottomInset = () => {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
};

/** Padding and pull to refresh for the scrolling body of a Screen. */
export const useScrollProps = ({
  refreshing,
  onRefresh,
  hasFab,
  hasFooter,
}) => {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  return {
    contentContainerStyle: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom:
        (hasFooter ? 0 : bottomInset) +
        (hasFab ? sizes.fabClearance : spacing.lg),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={Boolean(refreshing)}
        onRefresh={onRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
};

/** Props for a FlashList that is the body of a Screen with `scroll={false}`. */
export const useListProps = (options = {}) => ({
  ...useScrollProps(options),
  ItemSeparatorComponent: ItemSeparator,
  keyboardShouldPersistTaps: 'handled',
  // FlashList otherwise anchors the scroll position, hiding rows added on top.
  maintainVisibleContentPosition: { disabled: true },
});

const styles = StyleSheet.create({ separator: { height: spacing.md } });
