import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../components/common';
import { useTheme } from '../../theme';

/** Continues the native launch screen while the stored session opens. */
const LaunchScreen = () => {
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <BrandMark size={96} />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default LaunchScreen;
