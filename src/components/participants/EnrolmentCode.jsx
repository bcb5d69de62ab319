import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../contexts/PlatformContext';
import { useFormatters } from '../../hooks/useFormatters';
import { isCodeExpired } from '../../utils/enrolments';
import {
  Button,
  Columns,
  HeroCard,
  HeroPanel,
  Notice,
  Text,
  useHasLargeText,
  useToast,
} from '../common';

const TONES_BY_SMS_STATUS = {
  queued: 'info',
  sent: 'primary',
  failed: 'error',
  unavailable: 'warning',
};

/** An invited participant's code, with the ways to pass it on. */
const EnrolmentCode = ({ enrolment, timeZone, now }) => {
  const { t } = useTranslation();
  const { clipboard, share } = usePlatform();
  const showToast = useToast();
  const hasLargeText = useHasLargeText();
  const { code, codeExpiresAt, smsStatus } = enrolment;
  const expiry = useFormatters(timeZone).formatDateAtTime(codeExpiresAt);

  if (isCodeExpired(enrolment, now)) {
    return (
      <Notice
        tone="warning"
        title={t('errors.code_expired')}
        message={t('coordinator.code.expiredMessage', { expiry })}
      />
    );
  }

  const copyCode = async () => {
    await clipboard.setString(code);
    showToast(t('coordinator.code.copied'));
  };

  const shareCode = () =>
    share
      .shareText(t('coordinator.code.shareText', { code, expiry }))
      .catch(() =>
        showToast(t('coordinator.code.shareFailed'), { tone: 'error' }),
      );

  return (
    <>
      <HeroCard>
        <Text variant="label" color="onGradient">
          {t('coordinator.code.label')}
        </Text>
        <HeroPanel>
          <Text
            variant={hasLargeText ? 'headline' : 'display'}
            color="onGradient"
            align="center"
            selectable
          >
            {`${code.slice(0, 4)} ${code.slice(4)}`}
          </Text>
        </HeroPanel>
        <Text variant="secondary" color="onGradient">
          {t('coordinator.code.validity', { expiry })}
        </Text>
      </HeroCard>
      <Columns>
        <Button
          variant="tonal"
          icon="copy-outline"
          label={t('common.copy')}
          onPress={copyCode}
        />
        <Button
          variant="tonal"
          icon="share-outline"
          label={t('common.share')}
          onPress={shareCode}
        />
      </Columns>
      {Boolean(smsStatus) && (
        <Notice
          tone={TONES_BY_SMS_STATUS[smsStatus]}
          icon="chatbubble-outline"
          message={t(`coordinator.sms.status.${smsStatus}`)}
        />
      )}
    </>
  );
};

export default EnrolmentCode;
