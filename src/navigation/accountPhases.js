import JoinStudyScreen from '../screens/participant/JoinStudyScreen';
import ParticipationEndedScreen from '../screens/participant/ParticipationEndedScreen';
import { CALENDAR_SCREENS } from './screens/calendar';
import { COORDINATOR_SCREENS } from './screens/coordinator';
import { DIARY_SCREENS } from './screens/diary';
import {
  COORDINATOR_DOCUMENT_SCREENS,
  PARTICIPANT_DOCUMENT_SCREENS,
} from './screens/documents';
import { COORDINATOR_FAQ_SCREENS } from './screens/faqs';
import { PARTICIPANT_SCREENS } from './screens/participant';
import { PROTOCOL_SCREENS } from './screens/protocol';
import { REMINDER_SCREENS } from './screens/reminders';
import { SETTINGS_SCREENS } from './screens/settings';

export const SCREENS_BY_PHASE = {
  coordinator: {
    ...COORDINATOR_SCREENS,
    ...PROTOCOL_SCREENS,
    ...COORDINATOR_DOCUMENT_SCREENS,
    ...COORDINATOR_FAQ_SCREENS,
    ...SETTINGS_SCREENS,
    ...REMINDER_SCREENS,
  },
  unenrolled: {
    JoinStudy: JoinStudyScreen,
    ...DIARY_SCREENS,
    ...SETTINGS_SCREENS,
    ...REMINDER_SCREENS,
  },
  enrolled: {
    ...PARTICIPANT_SCREENS,
    ...CALENDAR_SCREENS,
    ...PARTICIPANT_DOCUMENT_SCREENS,
    ...DIARY_SCREENS,
    ...SETTINGS_SCREENS,
    ...REMINDER_SCREENS,
    JoinStudy: JoinStudyScreen,
  },
  withdrawn: {
    ParticipationEnded: ParticipationEndedScreen,
    ...DIARY_SCREENS,
    ...SETTINGS_SCREENS,
    ...REMINDER_SCREENS,
    JoinStudy: JoinStudyScreen,
  },
};

/** Returns the key of SCREENS_BY_PHASE for a profile. */
export const getAccountPhase = ({ role, enrolments }) => {
  if (role === 'coordinator') {
    return 'coordinator';
  }
  if (enrolments.some(enrolment => enrolment.status === 'active')) {
    return 'enrolled';
  }
  return enrolments.length > 0 ? 'withdrawn' : 'unenrolled';
};
