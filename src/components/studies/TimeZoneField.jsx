import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import {
  getListedTimeZone,
  getZoneLabel,
  searchTimeZones,
} from '../../utils/timeZoneSearch';
import {
  CardGroup,
  Dialog,
  Field,
  PickerButton,
  RadioRow,
  SearchField,
  Text,
} from '../common';

const ZoneRow = ({ timeZone, cities = [], now, ...rowProps }) => {
  const { t } = useTranslation();
  const time = useFormatters(timeZone).formatInstantTime(now);
  return (
    <RadioRow
      {...rowProps}
      title={getZoneLabel(timeZone)}
      subtitle={[t('coordinator.zone.now', { time }), cities.join(', ')]
        .filter(Boolean)
        .join(' · ')}
    />
  );
};

const ZoneDialog = ({ value, onSelect, onDismiss }) => {
  const { t } = useTranslation();
  const now = useNow();
  const deviceZone = getListedTimeZone(useFormatters().timeZone);
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const suggestions = [...new Set([value, deviceZone])]
    .filter(Boolean)
    .map(timeZone => ({ timeZone }));
  const zones = isSearching ? searchTimeZones(searchText) : suggestions;

  return (
    <Dialog visible title={t('coordinator.zone.label')} onDismiss={onDismiss}>
      <SearchField
        label={t('coordinator.zone.search')}
        value={searchText}
        onChangeText={setSearchText}
        autoFocus
      />
      {zones.length > 0 && (
        <CardGroup role="radiogroup" aria-label={t('coordinator.zone.label')}>
          {zones.map(zone => (
            <ZoneRow
              key={zone.timeZone}
              {...zone}
              now={now}
              isSelected={zone.timeZone === value}
              onPress={() => onSelect(zone.timeZone)}
            />
          ))}
        </CardGroup>
      )}
      {isSearching && zones.length === 0 && (
        <Text color="textSecondary">{t('coordinator.zone.noMatch')}</Text>
      )}
    </Dialog>
  );
};

/** Chooses a time zone by city. `value` is an IANA name or ''. */
const TimeZoneField = ({ value, onChange, error, hint }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('coordinator.zone.label');

  const selectZone = timeZone => {
    setIsOpen(false);
    onChange(timeZone);
  };

  return (
    <Field label={label} error={error} hint={hint}>
      <PickerButton
        label={label}
        text={value && getZoneLabel(value)}
        placeholder={t('common.choose')}
        icon="earth-outline"
        trailingIcon="chevron-down"
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ZoneDialog
          value={value}
          onSelect={selectZone}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};

export default TimeZoneField;
