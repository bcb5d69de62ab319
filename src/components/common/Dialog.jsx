import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useTheme } from '../../theme';
import FormScrollView from './FormScrollView';
import IconButton from './IconButton';
import SlideIn from './SlideIn';
import Stack from './Stack';
import Text from './Text';

const DialogHeader = ({ title, onDismiss }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <Text
        variant="headline"
        role="heading"
        aria-level={2}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={onDismiss}
        style={styles.close}
      />
    </View>
  );
};

/**
 * A bottom sheet. iOS presents one modal at a time, so close a dialog before
 * opening another that is not among its children. While `hasUnsavedInput`, a
 * tap on the backdrop does not dismiss it.
 */
const Dialog = ({
  visible,
  title,
  message,
  onDismiss,
  actions,
  hasUnsavedInput,
  children,
}) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onDismiss}
        style={[styles.container, { backgroundColor: colors.scrim }]}
      >
        <View
          aria-hidden
          onStartShouldSetResponder={() => !hasUnsavedInput}
          onResponderRelease={() => onDismiss()}
          style={[styles.backdrop, { minHeight: insets.top + spacing.sm }]}
        />
        <SlideIn
          offset={48}
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          ]}
        >
          <FormScrollView contentContainerStyle={styles.content}>
            <DialogHeader title={title} onDismiss={onDismiss} />
            {Boolean(message) && <Text color="textSecondary">{message}</Text>}
            {children}
            {actions && (
              <Stack gap="sm" style={styles.actions}>
                {actions}
              </Stack>
            )}
          </FormScrollView>
        </SlideIn>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  content: { padding: spacing.lg, paddingTop: spacing.xl, gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  close: { margin: -10 },
  actions: { marginTop: spacing.sm },
});

export default Dialog;
