import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../components/common';
import { setFormErrors } from '../../utils/errorMessages';
import {
  isNotifyingChange,
  listChangedFields,
} from '../../utils/visits/visitContent';
import {
  isReasonRequired,
  rebaseVisitValues,
  toVisitContent,
  toVisitValues,
} from '../../utils/visits/visitForm';
import { useCloseEditor } from '../useCloseEditor';
import { useSaveVisitChanges } from './useVisits';

/**
 * The form state of a saved visit. Edits apply to baseVisit, which follows
 * latestVisit only through keepEdits or discardEdits, never by a live update.
 *
 * @param {string} options.name The participant, as messages address them.
 */
export const useVisitEditor = ({ latestVisit, timeZone, name }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const saving = useSaveVisitChanges();
  const [baseVisit, setBaseVisit] = useState(latestVisit);
  const [isReviewing, setIsReviewing] = useState(false);
  const { control, getValues, handleSubmit, reset, setError, setValue } =
    useForm({
      defaultValues: toVisitValues(baseVisit, timeZone),
    });
  const editedContent = toVisitContent(useWatch({ control }));
  const editedFields = listChangedFields(baseVisit, editedContent);
  const closeEditor = useCloseEditor(editedFields.length > 0);
  // The editor's own save also raises the version.
  const isOutdated =
    latestVisit.version > baseVisit.version &&
    !saving.isPending &&
    !saving.isSuccess;

  const confirmCancellation = () =>
    confirm({
      title: t('coordinator.cancel.title'),
      message: t('coordinator.cancel.message', {
        name,
        title: baseVisit.title,
      }),
      confirmLabel: t('coordinator.cancel.action'),
      cancelLabel: t('coordinator.cancel.keep'),
      isDestructive: true,
    });

  const saveValues = async values => {
    const content = toVisitContent(values);
    const isCancelling =
      content.status === 'cancelled' && baseVisit.status !== 'cancelled';
    if (isCancelling && !(await confirmCancellation())) {
      return;
    }
    // A cancellation from the menu stays in the form if the request fails.
    setValue('status', values.status);
    const reason = isReasonRequired(baseVisit, values.start)
      ? values.reason.trim()
      : undefined;
    try {
      await saving.mutateAsync({ baseVisit, content, reason });
      closeEditor(
        t(isCancelling ? 'coordinator.cancel.done' : 'coordinator.visit.saved'),
      );
    } catch (error) {
      setIsReviewing(error.code === 'version_conflict');
      setFormErrors(setError, error, [
        'title',
        'location',
        'directionsDocId',
        'reason',
      ]);
    }
  };

  const rebaseForm = values => {
    setBaseVisit(latestVisit);
    setIsReviewing(false);
    reset(values);
  };

  return {
    control,
    baseVisit,
    editedFields,
    isOutdated,
    isReviewing: isOutdated && isReviewing,
    willNotify: isNotifyingChange(baseVisit, editedContent),
    setIsReviewing,
    closeEditor,
    saveVisit: handleSubmit(saveValues),
    cancelVisit: handleSubmit(values =>
      saveValues({ ...values, status: 'cancelled' }),
    ),
    keepEdits: () =>
      rebaseForm(
        rebaseVisitValues(getValues(), { baseVisit, latestVisit, timeZone }),
      ),
    discardEdits: () => rebaseForm(toVisitValues(latestVisit, timeZone)),
  };
};
