import { useTranslation } from 'react-i18next';

import { useActiveEnrolments } from '../account/useMe';

/** Returns whether lists must name the study of each row. */
export const useHasSeveralStudies = () => useActiveEnrolments().length > 1;

/** Returns the name of the participant's study, or the count of their studies. */
export const useStudyLabel = () => {
  const { t } = useTranslation();
  const enrolments = useActiveEnrolments();
  return enrolments.length === 1
    ? enrolments[0].study.name
    : t('plan.studyCount', { count: enrolments.length });
};
