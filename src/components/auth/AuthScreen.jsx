import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { Icon, Screen, Stack, Text, useIsCompact } from '../common';

/** The frame of the sign-in and joining screens: mesh, icon, title and message. */
const AuthScreen = ({ icon, title, message, children, ...screenProps }) => {
  const { colors } = useTheme();
  const isCompact = useIsCompact();

  return (
    <Screen {...screenProps} hasMesh contentStyle={styles.content}>
      {icon && !isCompact && (
        <View style={[styles.tile, { backgroundColor: colors.surface }]}>
          <Icon name={icon} size={28} color="primary" />
        </View>
      )}
      <Stack gap="sm" style={styles.introduction}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Stack>
      {children}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  tile: {
    width: 60,
    height: 60,
    marginTop: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
  },
  introduction: { marginVertical: spacing.xs },
});

export default AuthScreen;
