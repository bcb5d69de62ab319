import auth from './auth.json';
import calendar from './calendar.json';
import common from './common.json';
import contacts from './contacts.json';
import coordinator from './coordinator.json';
import diary from './diary.json';
import documents from './documents.json';
import errors from './errors.json';
import faqs from './faqs.json';
import history from './history.json';
import notifications from './notifications.json';
import plan from './plan.json';
import protocol from './protocol.json';
import reminders from './reminders.json';
import session from './session.json';
import settings from './settings.json';
import team from './team.json';
import time from './time.json';
import visits from './visits.json';

export default {
  auth,
  calendar,
  common,
  contacts,
  coordinator,
  diary,
  documents,
  errors,
  faqs,
  history,
  notifications,
  plan,
  protocol,
  reminders,
  session,
  settings,
  team,
  time,
  visits,
};
