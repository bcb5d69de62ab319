import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createTextRules } from '../../utils/textRules';
import {
  CardGroup,
  FormTextField,
  SectionHeader,
  SwitchRow,
  Text,
} from '../common';
import PhoneField from '../forms/PhoneField';
import TimeZoneField from './TimeZoneField';

const NAME_RULES = createTextRules(120);
const SPONSOR_REF_RULES = createTextRules(120, { isOptional: true });

const StudyFields = ({ control, setFocus, isNew }) => {
  const { t } = useTranslation();
  const getFieldProps = name => ({
    control,
    setFocus,
    name,
    label: t(`coordinator.study.fields.${name}`),
  });

  return (
    <>
      <FormTextField
        {...getFieldProps('name')}
        rules={NAME_RULES}
        nextField="sponsorRef"
      />
      <FormTextField
        {...getFieldProps('sponsorRef')}
        rules={SPONSOR_REF_RULES}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="timezone"
        rules={{ required: t('coordinator.zone.required') }}
        render={({ field, fieldState }) => (
          <TimeZoneField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            hint={t(
              `coordinator.zone.${
                !isNew && fieldState.isDirty ? 'changeHint' : 'hint'
              }`,
            )}
          />
        )}
      />
      <SectionHeader title={t('coordinator.study.contacts')} />
      <Text variant="secondary">{t('coordinator.study.contactsHint')}</Text>
      <PhoneField {...getFieldProps('contactPhone')} nextField="contactEmail" />
      <FormTextField
        {...getFieldProps('contactEmail')}
        icon="mail-outline"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        nextField="emergencyPhone"
      />
      <PhoneField {...getFieldProps('emergencyPhone')} />
      <SectionHeader title={t('coordinator.study.reminders')} />
      <Controller
        control={control}
        name="visitRemindersEnabled"
        render={({ field }) => (
          <CardGroup>
            <SwitchRow
              icon="alarm-outline"
              tone="accent"
              title={t('coordinator.study.fields.visitRemindersEnabled')}
              subtitle={t('coordinator.study.remindersHint')}
              value={field.value}
              onValueChange={field.onChange}
            />
          </CardGroup>
        )}
      />
    </>
  );
};

export default StudyFields;
