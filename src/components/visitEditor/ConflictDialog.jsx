import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { describeFieldValue } from '../../utils/fieldText';
import { listChangedFields } from '../../utils/visits/visitContent';
import {
  Button,
  CardGroup,
  CardSection,
  Dialog,
  IconText,
  Text,
} from '../common';

// Unlike the history, this omits the year and has a line for each instruction.
const describeValue = (name, visit, formatters) => {
  const value = visit[name];
  const describeInstruction = ({ text, remindOffsetMin }) =>
    `${text} (${formatters.formatReminderOffset(remindOffsetMin)})`;
  if (name === 'startsAt') {
    return formatters.formatDateAndTime(value);
  }
  return name === 'instructions' && value.length > 0
    ? value.map(describeInstruction).join('\n')
    : describeFieldValue(name, value, formatters);
};

const FieldChange = ({ name, baseVisit, latestVisit, isEdited, timeZone }) => {
  const { t } = useTranslation();
  const formatters = useFormatters(timeZone);
  return (
    <CardSection>
      <Text variant="label">{t(`coordinator.visit.fields.${name}`)}</Text>
      <Text variant="bodyStrong">
        {t('coordinator.conflict.now', {
          value: describeValue(name, latestVisit, formatters),
        })}
      </Text>
      <Text variant="secondary">
        {t('coordinator.conflict.was', {
          value: describeValue(name, baseVisit, formatters),
        })}
      </Text>
      {isEdited && (
        <IconText icon="warning-outline" color="warning">
          {t(
            `coordinator.conflict.${
              name === 'instructions' ? 'merged' : 'replaced'
            }`,
          )}
        </IconText>
      )}
    </CardSection>
  );
};

/**
 * Lists what latestVisit changes in baseVisit. Open while mounted.
 *
 * @param {string[]} props.editedFields The content fields with unsaved edits.
 */
const ConflictDialog = ({
  editedFields,
  onKeepEdits,
  onDiscardEdits,
  onDismiss,
  ...changeProps
}) => {
  const { t } = useTranslation();
  const changedFields = listChangedFields(
    changeProps.baseVisit,
    changeProps.latestVisit,
  );
  const hasEdits = editedFields.length > 0;

  return (
    <Dialog
      visible
      title={t('coordinator.conflict.title')}
      message={hasEdits && t('coordinator.conflict.message')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button
            label={t(`coordinator.conflict.${hasEdits ? 'keep' : 'load'}`)}
            onPress={onKeepEdits}
          />
          {hasEdits && (
            <Button
              variant="outline"
              label={t('coordinator.conflict.discard')}
              onPress={onDiscardEdits}
            />
          )}
        </>
      }
    >
      {changedFields.length > 0 && (
        <CardGroup>
          {changedFields.map(name => (
            <FieldChange
              {...changeProps}
              key={name}
              name={name}
              isEdited={editedFields.includes(name)}
            />
          ))}
        </CardGroup>
      )}
    </Dialog>
  );
};

export default ConflictDialog;
