import { StatusBar } from 'react-native';

import { ThemeProvider, useTheme } from '../../theme';
import ConfirmProvider from './ConfirmProvider';
import MotionProvider from './MotionProvider';
import ToastProvider from './ToastProvider';

const ThemedStatusBar = () => (
  <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />
);

const DesignProvider = ({ role, children }) => (
  <ThemeProvider role={role}>
    <ThemedStatusBar />
    <MotionProvider>
      <ToastProvider>
        <ConfirmProvider>{children}</ConfirmProvider>
      </ToastProvider>
    </MotionProvider>
  </ThemeProvider>
);

export default DesignProvider;
