import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorToast } from '../../hooks/useErrorToast';
import { useInstructionChecklist } from '../../hooks/visits/useInstructionChecklist';
import { spacing } from '../../theme';
import { getDueInstructions } from '../../utils/visits/visits';
import {
  CardGroup,
  CardSection,
  Icon,
  StatusChip,
  Text,
  Touchable,
} from '../common';
import ReminderLine from './ReminderLine';

const ChecklistRow = ({
  instruction,
  startsAt,
  isDue,
  isChecked,
  onToggle,
}) => {
  const { t } = useTranslation();
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle}>
      <CardSection>
        <View style={styles.row}>
          <Icon
            name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
            size={28}
            color={isChecked ? 'primary' : 'outline'}
          />
          <View style={styles.text}>
            {isDue && <StatusChip tone="warning" label={t('plan.dueNow')} />}
            <Text variant="rowTitle">{instruction.text}</Text>
            <ReminderLine
              startsAt={startsAt}
              offsetMin={instruction.remindOffsetMin}
            />
          </View>
        </View>
      </CardSection>
    </Touchable>
  );
};

/** The instructions of an upcoming visit, which the participant can check. */
const InstructionChecklist = ({ visit, now }) => {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const { checkedIds, toggleInstruction } = useInstructionChecklist(visit);
  const dueInstructions = getDueInstructions(visit, now);

  if (visit.instructions.length === 0) {
    return <Text variant="secondary">{t('visits.noInstructions')}</Text>;
  }

  const handleToggle = instructionId =>
    toggleInstruction(instructionId).catch(showError);

  return (
    <>
      <CardGroup>
        {visit.instructions.map(instruction => (
          <ChecklistRow
            key={instruction.id}
            instruction={instruction}
            startsAt={visit.startsAt}
            isDue={dueInstructions.includes(instruction)}
            isChecked={checkedIds.includes(instruction.id)}
            onToggle={() => handleToggle(instruction.id)}
          />
        ))}
      </CardGroup>
      <Text variant="secondary">{t('visits.checkHint')}</Text>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs, paddingTop: 2 },
});

export default InstructionChecklist;
