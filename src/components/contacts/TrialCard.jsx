import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenLink } from '../../hooks/useOpenLink';
import { formatPhone } from '../../utils/phones';
import { Button, HeroCard, HeroPanel, Icon, Stack, Text } from '../common';

const TrialCard = ({ displayName, enrolment }) => {
  const { t } = useTranslation();
  const { callPhone } = useOpenLink();
  const { study, participantNumber } = enrolment;
  const phone = study.emergencyPhone ?? study.contactPhone;
  const phoneText = phone && formatPhone(phone);

  const facts = Object.entries({
    name: displayName,
    study: study.name,
    sponsorRef: study.sponsorRef,
    participantNumber,
    [study.emergencyPhone ? 'emergencyNumber' : 'teamNumber']: phoneText,
  }).filter(([, value]) => value);

  return (
    <>
      <HeroCard>
        <Icon name="medkit-outline" size={32} color="onGradient" />
        <Text variant="shareTitle" color="onGradient" role="heading">
          {t('contacts.cardHeadline')}
        </Text>
        <HeroPanel>
          <Stack>
            {facts.map(([key, value]) => (
              <View key={key}>
                <Text variant="secondary" color="onGradient">
                  {t(`contacts.${key}`)}
                </Text>
                <Text variant="shareBody" color="onGradient" selectable>
                  {value}
                </Text>
              </View>
            ))}
          </Stack>
        </HeroPanel>
      </HeroCard>
      {phone && (
        <Button
          variant="tonal"
          icon="call-outline"
          label={t('contacts.callNumber', { phone: phoneText })}
          onPress={() => callPhone(phone)}
        />
      )}
    </>
  );
};

export default TrialCard;
