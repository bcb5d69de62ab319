import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../contexts/PlatformContext';
import { useFormatters } from '../../hooks/useFormatters';
import Field from './Field';
import PickerButton from './PickerButton';

const DateTimeField = ({
  label,
  text,
  icon,
  onChange,
  error,
  hint,
  disabled,
  ...pickerProps
}) => {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatform();
  const { is24Hour } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  const confirmValue = value => {
    setIsOpen(false);
    onChange(value);
  };

  return (
    <Field label={label} error={error} hint={hint}>
      <PickerButton
        label={label}
        text={text}
        icon={icon}
        placeholder={t('common.choose')}
        hasError={Boolean(error)}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          is24Hour={is24Hour}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};

/** `value` is a wall-clock date such as '2027-03-09', or empty. */
export const DateField = ({ value, ...fieldProps }) => {
  const formatters = useFormatters();
  const today = formatters.getDate(Date.now());
  const isCurrentYear = value?.startsWith(today.slice(0, 4));
  return (
    <DateTimeField
      icon="calendar-outline"
      text={
        value &&
        formatters.formatDate(
          value,
          isCurrentYear ? 'medium' : 'mediumWithYear',
        )
      }
      {...fieldProps}
      mode="date"
      value={value || today}
    />
  );
};

/** `value` is a wall-clock time such as '09:00', or empty. */
export const TimeField = ({ value, ...fieldProps }) => {
  const formatters = useFormatters();
  return (
    <DateTimeField
      icon="time-outline"
      text={value && formatters.formatTime(value)}
      {...fieldProps}
      mode="time"
      value={value || '09:00'}
    />
  );
};
