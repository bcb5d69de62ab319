import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '../../theme';
import FormScrollView from './FormScrollView';
import MeshBackground from './MeshBackground';
import ScreenHeader from './ScreenHeader';
import Stack from './Stack';
import { useBottomInset, useScrollProps } from './useListProps';
import { useHasLargeText } from './useTextScale';

const ScrollBody = ({ contentStyle, children, ...scrollOptions }) => {
  const { contentContainerStyle, refreshControl } =
    useScrollProps(scrollOptions);
  return (
    <FormScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        contentContainerStyle,
        contentStyle,
      ]}
    >
      {children}
    </FormScrollView>
  );
};

const PinnedFooter = ({ isTransparent, children }) => {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset() + spacing.md;
  const surfaceStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
  };
  return (
    <Stack
      gap="sm"
      style={[styles.footer, !isTransparent && surfaceStyle, { paddingBottom }]}
    >
      {children}
    </Stack>
  );
};

/**
 * The frame of every screen: safe areas, header, body, footer and keyboard
 * avoidance. With large text the footer scrolls, leaving the body its height.
 */
const Screen = ({
  scroll = true,
  hasMesh = false,
  footer,
  fab,
  refreshing,
  onRefresh,
  contentStyle,
  children,
  ...headerProps
}) => {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const canFooterScroll = useHasLargeText() && scroll;
  const hasPinnedFooter = Boolean(footer) && !canFooterScroll;

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {hasMesh && <MeshBackground />}
      {/* Edge-to-edge Android does not resize the window, so both systems pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[
          styles.fill,
          { paddingTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        <ScreenHeader {...headerProps} />
        <View style={styles.fill}>
          {scroll ? (
            <ScrollBody
              {...{ refreshing, onRefresh, contentStyle }}
              hasFab={Boolean(fab)}
              hasFooter={hasPinnedFooter}
            >
              {children}
              {footer && canFooterScroll && (
                <Stack gap="sm" style={styles.scrollingFooter}>
                  {footer}
                </Stack>
              )}
            </ScrollBody>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          {fab && (
            <View
              style={[styles.fab, !hasPinnedFooter && { bottom: bottomInset }]}
            >
              {fab}
            </View>
          )}
        </View>
        {hasPinnedFooter && (
          <PinnedFooter isTransparent={hasMesh}>{footer}</PinnedFooter>
        )}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  scrollingFooter: { marginTop: 'auto', paddingTop: spacing.sm },
  fab: { position: 'absolute', right: 0, bottom: 0 },
});

export default Screen;
