import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useVerifyPassword } from '../../hooks/account/useAccountSecurity';
import { useDiaryLock } from '../../hooks/diary/useDiary';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button, Dialog, FormTextField } from '../common';

/** Unlocks the diary with the account password. It is open while mounted. */
const PasswordDialog = ({ onUnlock, onDismiss }) => {
  const { t } = useTranslation();
  const { unlockAfterPassword } = useDiaryLock();
  const verifyPassword = useVerifyPassword();
  const form = useForm({ defaultValues: { password: '' } });

  const submit = form.handleSubmit(async ({ password }) => {
    try {
      await verifyPassword.mutateAsync(password);
    } catch (error) {
      const message = error.isNetworkError
        ? t('diary.lock.passwordOffline')
        : getErrorMessage(error);
      form.setError('password', { message });
      return;
    }
    onDismiss();
    unlockAfterPassword();
    onUnlock?.();
  });

  return (
    <Dialog
      visible
      title={t('diary.lock.prompt')}
      message={t('diary.lock.passwordMessage')}
      onDismiss={onDismiss}
      actions={
        <Button
          label={t('common.continue')}
          loading={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="password"
        rules={{ required: t('diary.lock.passwordRequired') }}
        label={t('diary.lock.password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
};

export default PasswordDialog;
