import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateEnrolment } from '../../hooks/studies/useEnrolments';
import { setFormErrors } from '../../utils/errorMessages';
import { Dialog, useToast } from '../common';
import PhoneField from '../forms/PhoneField';
import SaveFooter from '../forms/SaveFooter';

/** Open while mounted. An empty number removes the stored one. */
const PhoneDialog = ({ enrolment, onDismiss }) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const update = useUpdateEnrolment();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { phone: enrolment.phone ?? '' },
  });

  const savePhone = handleSubmit(async ({ phone }) => {
    try {
      await update.mutateAsync({
        id: enrolment.id,
        phone: phone.trim() || null,
      });
      onDismiss();
      showToast(t('coordinator.phone.saved'));
    } catch (error) {
      setFormErrors(setError, error, ['phone']);
    }
  });

  return (
    <Dialog
      visible
      title={t(`coordinator.phone.${enrolment.phone ? 'edit' : 'add'}`)}
      onDismiss={onDismiss}
      actions={
        <SaveFooter
          control={control}
          label={t('common.save')}
          onPress={savePhone}
        />
      }
    >
      <PhoneField
        control={control}
        name="phone"
        label={t('coordinator.phone.label')}
        hint={t('coordinator.phone.hint')}
        autoFocus
      />
    </Dialog>
  );
};

export default PhoneDialog;
