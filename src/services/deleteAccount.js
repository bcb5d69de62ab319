import { deleteMe } from '../api/accountSecurity';
import { deleteDiary } from './diary/diary';
import { getSessionStore } from './session';

/** Deletes the account on the server, then its session and diary on this phone. */
export const deleteAccount = async ({ platform, account, password }) => {
  const sessionStore = getSessionStore(platform);
  const deletion = deleteMe(account.http, password).then(() =>
    sessionStore.endDeletedSession(account),
  );
  // The server closes the socket as revoked before it responds. The session
  // store waits for this promise, so that it does not report an expiry.
  account.pendingDeletion = deletion.catch(() => {});
  await deletion;
  await deleteDiary({ platform, userId: account.userId });
};
