import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { validateStart } from '../../utils/visits/visitStart';
import { Button, CardGroup, Dialog, FormField, SwitchRow } from '../common';
import StartFields from '../forms/StartFields';
import ProtocolWindow from '../visitEditor/ProtocolWindow';

/** Open while mounted. onConfirm receives {start, reason, isIncluded}. */
const AdjustVisitDialog = ({ draft, timeZone, onConfirm, onDismiss }) => {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: {
      start: draft.start,
      reason: draft.reason,
      isIncluded: draft.isIncluded,
    },
  });
  const [start, isIncluded] = useWatch({
    control,
    name: ['start', 'isIncluded'],
  });
  const { windowStart, windowEnd } = draft;

  // A visit that is left out needs no valid start.
  const handleDone = isIncluded
    ? handleSubmit(onConfirm)
    : () => onConfirm({ isIncluded });

  return (
    <Dialog
      visible
      title={draft.title}
      onDismiss={onDismiss}
      actions={<Button label={t('common.save')} onPress={handleDone} />}
    >
      <CardGroup>
        <SwitchRow
          title={t('protocol.booking.include')}
          value={isIncluded}
          onValueChange={value => setValue('isIncluded', value)}
        />
      </CardGroup>
      {isIncluded && (
        <>
          <FormField
            Component={StartFields}
            control={control}
            name="start"
            rules={{ validate: value => validateStart(value, timeZone) }}
            timeZone={timeZone}
          />
          <ProtocolWindow
            control={control}
            visit={{ windowStart, windowEnd, startsAt: null }}
            start={start}
          />
        </>
      )}
    </Dialog>
  );
};

export default AdjustVisitDialog;
