import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnrolments } from '../../hooks/studies/useEnrolments';
import {
  Button,
  Dialog,
  Field,
  PickerButton,
  SearchField,
  Text,
} from '../common';
import QueryView from '../query/QueryView';
import ParticipantCard from './ParticipantCard';

const ParticipantDialog = ({ studyId, onSelect, onDismiss }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useEnrolments({ studyId, status: 'active', searchText });

  const renderEnrolments = enrolments =>
    enrolments.length === 0 ? (
      <Text color="textSecondary">
        {t(`coordinator.picker.${searchText ? 'noMatch' : 'empty'}`)}
      </Text>
    ) : (
      enrolments.map(enrolment => (
        <ParticipantCard
          key={enrolment.id}
          name={enrolment.displayName}
          number={enrolment.participantNumber}
          onPress={() => onSelect(enrolment)}
        />
      ))
    );

  return (
    <Dialog visible title={t('coordinator.picker.title')} onDismiss={onDismiss}>
      <SearchField
        label={t('coordinator.participants.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView query={query} rowCount={3}>
        {renderEnrolments}
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="outline"
          label={t('coordinator.picker.more')}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Dialog>
  );
};

/**
 * Chooses one of the study's active participants.
 *
 * @param {?{displayName: string, participantNumber: string}} props.value
 * @param {Function} props.onChange Called with the chosen enrolment.
 */
const ParticipantPicker = ({ studyId, value, onChange, error, disabled }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('coordinator.picker.label');

  const selectEnrolment = enrolment => {
    setIsOpen(false);
    onChange(enrolment);
  };

  return (
    <Field label={label} error={error}>
      <PickerButton
        label={label}
        text={value && `${value.displayName} · ${value.participantNumber}`}
        placeholder={t('common.choose')}
        icon="person-outline"
        trailingIcon="chevron-down"
        hasError={Boolean(error)}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ParticipantDialog
          studyId={studyId}
          onSelect={selectEnrolment}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};

export default ParticipantPicker;
