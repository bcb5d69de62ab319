import * as accounts from './accounts';
import * as accountSecurity from './accountSecurity';
import * as actionItems from './actionItems';
import * as auditEvents from './auditEvents';
import * as documents from './documents';
import * as enrolments from './enrolments';
import * as faqs from './faqs';
import * as notifications from './notifications';
import * as protocol from './protocol';
import * as studies from './studies';
import * as team from './team';
import * as visitActions from './visitActions';
import * as visits from './visits';

/** Each resource exports `routes`, and optionally `tables` and `seeders`. */
export const RESOURCES = [
  accounts,
  accountSecurity,
  actionItems,
  auditEvents,
  documents,
  enrolments,
  faqs,
  notifications,
  protocol,
  studies,
  team,
  visitActions,
  visits,
];
