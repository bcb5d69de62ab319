import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrentPasswordField } from '../../components/auth/AccountFields';
import FormSubmit from '../../components/auth/FormSubmit';
import {
  Button,
  Dialog,
  ListCard,
  OfflineBanner,
  Screen,
} from '../../components/common';
import FactSection from '../../components/settings/FactSection';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useMe } from '../../hooks/account/useMe';
import { useSession } from '../../hooks/account/useSession';
import { useIsOffline } from '../../hooks/useIsOffline';

const FACTS_BY_ROLE = {
  participant: {
    kept: { keptRecords: 'folder-open-outline' },
    removed: {
      removedAccount: 'person-outline',
      removedVisits: 'calendar-outline',
      removedDiary: 'book-outline',
    },
  },
  coordinator: {
    kept: { keptStudies: 'folder-open-outline' },
    removed: { removedAccess: 'person-outline' },
  },
};

const PasswordDialog = ({ role, onDismiss }) => {
  const { t } = useTranslation();
  const { deleteAccount } = useSession();
  const form = useAccountForm({
    defaultValues: { password: '' },
    fieldByErrorCode: { wrong_password: 'password' },
    onSubmit: ({ password }) => deleteAccount(password),
  });

  return (
    <Dialog
      visible
      title={t('settings.deleteAccount.confirmTitle')}
      message={t(`settings.deleteAccount.${role}Message`)}
      onDismiss={onDismiss}
      actions={
        <>
          <FormSubmit
            form={form}
            variant="danger"
            label={t('settings.deleteAccount.confirm')}
          />
          <Button
            variant="outline"
            label={t('settings.deleteAccount.cancel')}
            onPress={onDismiss}
          />
        </>
      }
    >
      <CurrentPasswordField {...form.fieldProps} returnKeyType="done" />
    </Dialog>
  );
};

const DeleteAccountScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { role } = useMe();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { kept, removed } = FACTS_BY_ROLE[role];

  return (
    <Screen
      title={t('settings.deleteAccount.title')}
      footer={
        <Button
          variant="danger"
          label={t('settings.deleteAccount.start')}
          disabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {isOffline && <OfflineBanner />}
      <FactSection
        title={t('settings.deleteAccount.kept')}
        tone="info"
        iconByFact={kept}
      />
      <FactSection
        title={t('settings.deleteAccount.removed')}
        tone="error"
        iconByFact={removed}
      />
      {role === 'participant' && (
        <ListCard
          icon="share-outline"
          title={t('settings.deleteAccount.exportTitle')}
          subtitle={t('settings.deleteAccount.exportMessage')}
          onPress={() => navigation.navigate('DiaryShare', { preset: 'all' })}
        />
      )}
      {isConfirming && (
        <PasswordDialog role={role} onDismiss={() => setIsConfirming(false)} />
      )}
    </Screen>
  );
};

export default DeleteAccountScreen;
