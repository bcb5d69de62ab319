import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing, useTheme } from '../../theme';
import Icon from './Icon';
import SlideIn from './SlideIn';
import Text from './Text';

const TOAST_DURATION_MS = 4000;

const ToastContext = createContext(null);

/** Returns `showToast(message, {tone})`; `tone: 'error'` marks a failure. */
export const useToast = () => useContext(ToastContext);

// At the top of the screen, the keyboard and pinned buttons never cover it.
const Toast = ({ message, tone }) => {
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const isError = tone === 'error';
  return (
    <SlideIn
      accessible
      role={isError ? 'alert' : 'status'}
      offset={-spacing.xl}
      style={[
        styles.toast,
        {
          top: insets.top + spacing.sm,
          backgroundColor: isError ? tones.error.foreground : colors.text,
          boxShadow: `0 8px 20px ${colors.shadow}`,
        },
      ]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={22}
        color="surface"
      />
      <Text variant="label" color="surface" style={styles.message}>
        {message}
      </Text>
    </SlideIn>
  );
};

const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message, { tone } = {}) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, tone });
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext.Provider value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext.Provider>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});

export default ToastProvider;
