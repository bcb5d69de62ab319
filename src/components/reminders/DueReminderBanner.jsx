import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormatters } from '../../hooks/useFormatters';
import { radii, spacing, useTheme } from '../../theme';
import { formatVisitTime } from '../../utils/notificationText';
import {
  Button,
  Columns,
  IconText,
  Stack,
  Text,
  useAnnouncement,
} from '../common';

/**
 * Stays above the current screen until it is answered. It is not a Dialog,
 * because iOS would not present it while another one is open.
 */
const DueReminderBanner = ({ visit, reminders, dismiss }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { colors, tones } = useTheme();
  const time = formatVisitTime(visit, useFormatters());
  const instructions = reminders.flatMap(
    ({ instruction }) => instruction ?? [],
  );
  const title = t('reminders.due.title');
  const visitTime = t('reminders.due.visitTime', { time });
  useAnnouncement(
    [title, ...instructions.map(({ text }) => text), visitTime].join('. '),
  );

  const openVisit = () => {
    dismiss();
    navigation.navigate('VisitDetail', { visitId: visit.id });
  };

  const bannerStyle = {
    top: insets.top + spacing.sm,
    backgroundColor: colors.surface,
    borderColor: tones.accent.foreground,
    boxShadow: `0 12px 32px ${colors.scrim}`,
  };

  return (
    <View role="alert" style={[styles.banner, bannerStyle]}>
      <ScrollView contentContainerStyle={styles.content}>
        <IconText icon="alarm-outline" color="accent" variant="label">
          {`${title} · ${visit.title}`}
        </IconText>
        <Stack gap="xs">
          {instructions.map(({ id, text }) => (
            <Text key={id} variant="section">
              {text}
            </Text>
          ))}
          <Text color={instructions.length > 0 ? 'textSecondary' : 'text'}>
            {visitTime}
          </Text>
        </Stack>
        <Columns>
          <Button
            variant="tonal"
            label={t('reminders.due.dismiss')}
            onPress={dismiss}
          />
          <Button label={t('reminders.due.openVisit')} onPress={openVisit} />
        </Columns>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    maxHeight: '80%',
    borderRadius: radii.hero,
    borderWidth: 2,
  },
  content: { padding: spacing.lg, gap: spacing.md },
});

export default DueReminderBanner;
