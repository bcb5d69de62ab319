import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { ENTRY_TYPES, MAX_LENGTHS } from '../../utils/diary/entries';
import { findTimeError } from '../../utils/diary/entryForm';
import { countCharacters } from '../../utils/textRules';
import {
  Columns,
  FormDateField,
  FormSelectField,
  FormTextField,
  FormTimeField,
} from '../common';
import { ENTRY_APPEARANCE } from './entryAppearance';
import PrivacyNotice from './PrivacyNotice';
import SeverityField from './SeverityField';

/** Too long a text is refused, not cut by maxLength, so a paste loses nothing. */
const EntryTextField = ({ name, requiredMessage, ...fieldProps }) => {
  const { t } = useTranslation();
  const validateText = text => {
    const length = countCharacters(text.trim());
    const max = MAX_LENGTHS[name];
    if (length > max) {
      return t('diary.editor.tooLong', { max, length });
    }
    return length === 0 ? requiredMessage : undefined;
  };
  return (
    <FormTextField
      {...fieldProps}
      name={name}
      rules={{ validate: validateText }}
      autoComplete="off"
    />
  );
};

const TimeFields = ({ control, date }) => {
  const { t } = useTranslation();
  const { formatDay, getDate, timeZone } = useFormatters();
  const now = useNow();
  const validateTime = (_, values) => {
    const errorCode = findTimeError(values, { now: Date.now(), timeZone });
    return errorCode ? t(`diary.editor.${errorCode}`) : undefined;
  };
  // After westward travel, an entry's own date can follow the phone's.
  const maximumDate = [getDate(now), date].sort()[1];

  return (
    <Columns>
      <FormDateField
        control={control}
        name="date"
        rules={{ deps: ['time'] }}
        label={t('diary.editor.date')}
        text={formatDay(date, now)}
        maximumDate={maximumDate}
      />
      <FormTimeField
        control={control}
        name="time"
        rules={{ validate: validateTime }}
        label={t('diary.editor.time')}
      />
    </Columns>
  );
};

const EntryFields = ({ form, values: { type, date } }) => {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const isMedication = type === 'medication';

  return (
    <>
      <FormSelectField
        control={control}
        name="type"
        label={t('diary.editor.type')}
        icon={ENTRY_APPEARANCE[type].icon}
        iconColor={ENTRY_APPEARANCE[type].tone}
        options={ENTRY_TYPES.map(value => ({
          value,
          label: t(`diary.types.${value}`),
        }))}
      />
      <EntryTextField
        control={control}
        name="title"
        label={t(`diary.editor.titleLabels.${type}`)}
        requiredMessage={t(`diary.editor.titleRequired.${type}`)}
        nextField={isMedication ? 'dose' : 'body'}
        setFocus={setFocus}
      />
      {isMedication && (
        <EntryTextField
          control={control}
          name="dose"
          label={t('diary.editor.dose')}
          placeholder={t('diary.editor.dosePlaceholder')}
          autoCapitalize="none"
          nextField="body"
          setFocus={setFocus}
        />
      )}
      <TimeFields control={control} date={date} />
      {type === 'symptom' && <SeverityField control={control} />}
      <PrivacyNotice />
      <EntryTextField
        control={control}
        name="body"
        label={t('diary.editor.body')}
        multiline
      />
    </>
  );
};

export default EntryFields;
