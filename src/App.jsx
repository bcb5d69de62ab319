import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PlatformContext } from './contexts/PlatformContext';
import SessionRouter from './navigation/SessionRouter';

/** @param props.platform The adapters of src/platform, or stand-ins for them. */
const App = ({ platform }) => (
  <GestureHandlerRootView style={styles.root}>
    <PlatformContext.Provider value={platform}>
      <SafeAreaProvider>
        <SessionRouter />
      </SafeAreaProvider>
    </PlatformContext.Provider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
