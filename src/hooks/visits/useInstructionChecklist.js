import { toggleItem } from '../../utils/collections';
import { usePreference } from '../usePreference';

/**
 * Returns the instructions of visit that the participant has checked on this
 * phone. A new visit version clears them, since preparation may need repeating.
 */
export const useInstructionChecklist = visit => {
  const [checklist, setChecklist] = usePreference(
    `checklist:${visit.id}`,
    null,
  );
  const checkedIds =
    checklist?.version === visit.version ? checklist.checkedIds : [];

  const toggleInstruction = instructionId =>
    setChecklist({
      version: visit.version,
      checkedIds: toggleItem(checkedIds, instructionId),
    });

  return { checkedIds, toggleInstruction };
};
