import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import {
  CardGroup,
  ListRow,
  NumberBadge,
  SectionHeader,
  Stack,
  Text,
} from '../common';
import InstructionEditor from './InstructionEditor';
import InstructionTiming from './InstructionTiming';

const MAX_INSTRUCTION_COUNT = 20;

/**
 * The instruction list of a visit or template, with its editor.
 *
 * @param {{id?: string, text: string, remindOffsetMin: number}[]} props.value
 * @param {?string} [props.startsAt] With timeZone, adds each reminder's clock time.
 */
const InstructionsField = ({
  value: instructions,
  onChange,
  startsAt,
  timeZone,
}) => {
  const { t } = useTranslation();
  const { formatReminderOffset } = useFormatters();
  const [editedIndex, setEditedIndex] = useState(null);
  const isFull = instructions.length >= MAX_INSTRUCTION_COUNT;

  const replaceEdited = replacements => {
    setEditedIndex(null);
    onChange([
      ...instructions.slice(0, editedIndex),
      ...replacements,
      ...instructions.slice(editedIndex + 1),
    ]);
  };

  return (
    <Stack>
      <SectionHeader
        title={t('coordinator.visit.fields.instructions')}
        actionLabel={t('common.add')}
        actionIcon="add"
        actionDisabled={isFull}
        onAction={() => setEditedIndex(instructions.length)}
      />
      {instructions.length === 0 ? (
        <Text variant="secondary">{t('coordinator.instruction.empty')}</Text>
      ) : (
        <CardGroup>
          {instructions.map((instruction, index) => (
            <ListRow
              key={index}
              alignTop
              hasChevron={false}
              leading={<NumberBadge number={index + 1} />}
              title={instruction.text}
              touchableProps={{
                accessibilityHint: formatReminderOffset(
                  instruction.remindOffsetMin,
                ),
              }}
              onPress={() => setEditedIndex(index)}
            >
              <InstructionTiming
                offsetMin={instruction.remindOffsetMin}
                startsAt={startsAt}
                timeZone={timeZone}
              />
            </ListRow>
          ))}
        </CardGroup>
      )}
      {isFull && (
        <Text variant="secondary">
          {t('coordinator.instruction.full', { max: MAX_INSTRUCTION_COUNT })}
        </Text>
      )}
      {editedIndex !== null && (
        <InstructionEditor
          instruction={instructions[editedIndex]}
          startsAt={startsAt}
          timeZone={timeZone}
          onSave={instruction => replaceEdited([instruction])}
          onRemove={() => replaceEdited([])}
          onDismiss={() => setEditedIndex(null)}
        />
      )}
    </Stack>
  );
};

export default InstructionsField;
