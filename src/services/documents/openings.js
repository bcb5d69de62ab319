import { reportOpening } from '../../api/documents';
import {
  deletePendingOpening,
  listPendingOpenings,
  savePendingOpening,
} from '../../database/pendingOpenings';
import { logError } from '../../utils/logError';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { createSerialQueue } from '../../utils/serialQueue';
import { toIsoString } from '../../utils/timeZones';

// A repeat of the request would be refused again.
const PERMANENT_REFUSAL_STATUSES = [404, 422];

const getQueue = memoizeByObject(() => createSerialQueue());

const sendOpenings = async account => {
  if (account.isClosed) {
    return;
  }
  for (const opening of await listPendingOpenings(account.database)) {
    const isSettled = await reportOpening(account.http, opening).then(
      () => true,
      error => PERMANENT_REFUSAL_STATUSES.includes(error.status),
    );
    if (!isSettled || account.isClosed) {
      return;
    }
    await deletePendingOpening(account.database, opening);
  }
};

/** Reports the stored openings. Those that cannot be sent now stay for the next call. */
export const sendPendingOpenings = account =>
  getQueue(account)(() => sendOpenings(account));

/** Records that the participant is looking at this version. Never rejects. */
export const recordOpening = async (account, { documentId, version }) => {
  if (account.isClosed) {
    return;
  }
  const opening = { documentId, version, openedAt: toIsoString(Date.now()) };
  try {
    await savePendingOpening(account.database, opening);
    await sendPendingOpenings(account);
  } catch (error) {
    logError('recordOpening', error);
  }
};
