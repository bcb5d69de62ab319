import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRevokeOtherSessions } from '../../hooks/account/useAccountSecurity';
import { useMe } from '../../hooks/account/useMe';
import { useSession } from '../../hooks/account/useSession';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../hooks/useIsOffline';
import {
  CardGroup,
  ListRow,
  SectionHeader,
  useConfirm,
  useToast,
} from '../common';

const OtherDevicesRow = ({ role, disabled }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const revokeOtherSessions = useRevokeOtherSessions();

  const confirmRevocation = async () => {
    const isConfirmed = await confirm({
      title: t('settings.otherDevices.confirmTitle'),
      message: t(`settings.otherDevices.${role}Message`),
      confirmLabel: t('settings.otherDevices.confirm'),
    });
    if (isConfirmed) {
      revokeOtherSessions.mutate(undefined, {
        onSuccess: () => showToast(t('settings.otherDevices.done')),
        onError: showError,
      });
    }
  };

  return (
    <ListRow
      icon="phone-portrait-outline"
      tone="neutral"
      title={t('settings.otherDevices.title')}
      hasChevron={false}
      disabled={disabled || revokeOtherSessions.isPending}
      onPress={confirmRevocation}
    />
  );
};

const SignOutRow = ({ role }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { signOut } = useSession();

  const confirmSignOut = async () => {
    const isConfirmed = await confirm({
      title: t('settings.signOut.confirmTitle'),
      message: t(`settings.signOut.${role}Message`),
      confirmLabel: t('settings.signOut.confirm'),
      cancelLabel: t('settings.signOut.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      signOut();
    }
  };

  return (
    <ListRow
      icon="log-out-outline"
      tone="neutral"
      title={t('settings.signOut.title')}
      hasChevron={false}
      onPress={confirmSignOut}
    />
  );
};

const AccountSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe();
  const isOffline = useIsOffline();

  return (
    <>
      <SectionHeader title={t('settings.account')} />
      <CardGroup>
        <ListRow
          icon="lock-closed-outline"
          tone="neutral"
          title={t('settings.password.title')}
          disabled={isOffline}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <OtherDevicesRow role={role} disabled={isOffline} />
        <SignOutRow role={role} />
        <ListRow
          icon="trash-outline"
          isDestructive
          title={t('settings.deleteAccount.title')}
          disabled={isOffline}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </CardGroup>
    </>
  );
};

export default AccountSection;
