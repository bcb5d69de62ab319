import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BrandMark,
  Button,
  Card,
  HeaderButton,
  ListRow,
  Notice,
  Screen,
  Stack,
  Text,
  useHasLargeText,
} from '../../components/common';
import LanguageDialog, {
  getLanguageName,
} from '../../components/settings/LanguageDialog';
import { useSession } from '../../hooks/account/useSession';
import { radii, spacing } from '../../theme';

const FEATURES = [
  { name: 'visits', icon: 'calendar-outline', tone: 'primary' },
  { name: 'documents', icon: 'document-text-outline', tone: 'info' },
  { name: 'diary', icon: 'lock-closed-outline', tone: 'accent' },
];

const NOTICE_TONES = { expired: 'warning', deleted: 'info' };

const LanguageButton = () => {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderButton
        icon="language-outline"
        label={getLanguageName(t, i18n.language)}
        showLabel
        onPress={() => setIsOpen(true)}
      />
      <LanguageDialog visible={isOpen} onDismiss={() => setIsOpen(false)} />
    </>
  );
};

const FeatureCard = () => {
  const { t } = useTranslation();
  return (
    <Card style={styles.features}>
      {FEATURES.map(({ name, ...tileProps }) => (
        <ListRow
          key={name}
          {...tileProps}
          title={t(`auth.welcome.${name}.title`)}
          subtitle={t(`auth.welcome.${name}.message`)}
          style={styles.feature}
        />
      ))}
    </Card>
  );
};

const WelcomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { endReason } = useSession();
  const hasLargeText = useHasLargeText();

  return (
    <Screen
      hasMesh
      hasBackButton={false}
      actions={<LanguageButton />}
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label={t('auth.signIn.title')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            variant="outline"
            label={t('auth.register.title')}
            onPress={() => navigation.navigate('CreateAccount')}
          />
        </>
      }
    >
      {!hasLargeText && <BrandMark />}
      <Stack gap="xs">
        <Text variant="display" role="heading">
          Trialside
        </Text>
        <Text
          variant={hasLargeText ? 'body' : 'shareBody'}
          color="textSecondary"
        >
          {t('auth.welcome.tagline')}
        </Text>
      </Stack>
      {NOTICE_TONES[endReason] && (
        <Notice
          tone={NOTICE_TONES[endReason]}
          title={t(`auth.welcome.${endReason}.title`)}
          message={t(`auth.welcome.${endReason}.message`)}
        />
      )}
      <FeatureCard />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  features: {
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.hero,
  },
  feature: { paddingVertical: spacing.sm },
});

export default WelcomeScreen;
