import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createTheme } from './createTheme';
import { createNavigationTheme, createPaperTheme } from './libraryThemes';

const ThemeContext = createContext(null);

export const useTheme = () => useContext(ThemeContext);

export const useNavigationTheme = () => {
  const theme = useTheme();
  return useMemo(() => createNavigationTheme(theme), [theme]);
};

/** `role` is absent while signed out, which selects the participant palette. */
const ThemeProvider = ({ role, children }) => {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useMemo(
    () => createTheme(role ?? 'participant', scheme),
    [role, scheme],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext.Provider value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext.Provider>
  );
};

export default ThemeProvider;
