import { useTranslation } from 'react-i18next';

import { Notice } from '../common';

/** @param props.calendarSync The result of useCalendarSync. */
const CalendarProblemNotice = ({ calendarSync }) => {
  const { t } = useTranslation();
  const { problem, openSystemSettings, syncNow } = calendarSync;
  if (!problem) {
    return null;
  }
  const settingsAction = {
    actionLabel: t('common.openSettings'),
    onAction: openSystemSettings,
  };
  const actions = {
    denied: settingsAction,
    noCalendar: settingsAction,
    failed: { actionLabel: t('common.retry'), onAction: syncNow },
  };
  return (
    <Notice
      tone={problem === 'failed' ? 'error' : 'warning'}
      title={t(`calendar.problems.${problem}.title`)}
      message={t(`calendar.problems.${problem}.message`)}
      {...actions[problem]}
    />
  );
};

export default CalendarProblemNotice;
