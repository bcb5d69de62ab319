import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { toEpochMs } from '../../utils/timeZones';
import {
  createStartFromWallClock,
  listStartInstants,
} from '../../utils/visits/visitStart';
import {
  CardGroup,
  Columns,
  DateField,
  Field,
  RadioRow,
  Stack,
  TimeField,
} from '../common';

const OCCURRENCES = ['first', 'second'];

/** 'Tue 9 Mar', with the year if it is not the current one; a full month name overflows the column. */
const formatShortDate = (date, { formatDate, getDate }) => {
  const year = date.slice(0, 4);
  return [
    formatDate(date, 'shortWeekday'),
    formatDate(date, 'short'),
    !getDate(Date.now()).startsWith(year) && year,
  ]
    .filter(Boolean)
    .join(' ');
};

const OccurrenceChoice = ({ start, instants, onChange }) => {
  const { t } = useTranslation();
  const time = useFormatters().formatTime(start.time);
  const label = t('coordinator.start.repeated', { time });
  return (
    <Field label={label}>
      <CardGroup role="radiogroup" aria-label={label}>
        {OCCURRENCES.map((occurrence, index) => (
          <RadioRow
            key={occurrence}
            title={t(`coordinator.start.${occurrence}`, { time })}
            subtitle={t(`coordinator.start.${occurrence}Detail`)}
            isSelected={
              toEpochMs(start.startsAt) === toEpochMs(instants[index])
            }
            onPress={() => onChange({ ...start, startsAt: instants[index] })}
          />
        ))}
      </CardGroup>
    </Field>
  );
};

/**
 * The date and time of a visit in timeZone. It refuses a time that DST skips,
 * and asks which is meant when DST repeats one.
 *
 * @param props.value A start as defined in utils/visitStart.js.
 */
const StartFields = ({ value, onChange, timeZone, error }) => {
  const { t } = useTranslation();
  const formatters = useFormatters(timeZone);
  const instants = listStartInstants(value, timeZone);
  const isNonexistent = value.date && value.time && instants.length === 0;

  const changePart = name => partValue => {
    if (partValue !== value[name]) {
      onChange(
        createStartFromWallClock({ ...value, [name]: partValue }, timeZone),
      );
    }
  };

  return (
    <Field error={isNonexistent ? t('coordinator.start.nonexistent') : error}>
      <Stack>
        <Columns>
          <DateField
            label={t('coordinator.start.date')}
            value={value.date}
            text={value.date && formatShortDate(value.date, formatters)}
            onChange={changePart('date')}
          />
          <TimeField
            label={t('coordinator.start.time', {
              zone: formatters.formatZoneName(timeZone),
            })}
            value={value.time}
            onChange={changePart('time')}
          />
        </Columns>
        {instants.length > 1 && (
          <OccurrenceChoice
            start={value}
            instants={instants}
            onChange={onChange}
          />
        )}
      </Stack>
    </Field>
  );
};

export default StartFields;
