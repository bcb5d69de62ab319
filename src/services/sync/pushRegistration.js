import { v4 as createUuid } from 'uuid';

import { updateMe } from '../../api/me';
import { logError } from '../../utils/logError';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { createSerialQueue } from '../../utils/serialQueue';
import { setMe } from '../queries/me';
import { readSyncInputs } from './syncInputs';

const TOKEN_PREFERENCE = 'pushToken';

// One queue for the phone, so an account registers after the previous one has unregistered.
const getQueue = memoizeByObject(createSerialQueue);

const enqueueTask = (platform, task) =>
  getQueue(platform)(task).catch(error => logError('pushGateway', error));

const getToken = ({ preferences }) => preferences.get(TOKEN_PREFERENCE, null);

/** Returns whether the server's push service delivers to this phone. */
export const hasPushService = (account, me) =>
  me.channels.push &&
  me.pushToken !== null &&
  me.pushToken === getToken(account);

const registerToken = async ({ platform, account }) => {
  const pushToken = createUuid();
  const isReachable = await platform.pushGateway.register(pushToken);
  if (isReachable && !account.isClosed) {
    await account.preferences.set(TOKEN_PREFERENCE, pushToken);
    setMe(account, await updateMe(account.http, { pushToken }));
  }
};

const unregisterToken = async ({ platform, account }) => {
  await platform.pushGateway.unregister();
  await account.preferences.set(TOKEN_PREFERENCE, null);
};

/** Registers or unregisters this phone to match me.pushEnabled. Never rejects. */
export const syncPushRegistration = context =>
  enqueueTask(context.platform, async () => {
    const { account } = context;
    const { me } = readSyncInputs(account);
    if (account.isClosed || !me) {
      return;
    }
    const hasToken = getToken(account) !== null;
    if (!me.pushEnabled && hasToken) {
      await unregisterToken(context);
    }
    // An account has one pushToken. A phone whose token was replaced does not register again.
    const needsToken = !hasToken || me.pushToken === null;
    if (me.pushEnabled && me.channels.push && needsToken) {
      await registerToken(context);
    }
  });

export const stopPushRegistration = ({ platform, account }) => {
  // Not awaited: a slow push service must not delay the sign-out.
  enqueueTask(platform, platform.pushGateway.unregister);
  return account.preferences.set(TOKEN_PREFERENCE, null);
};
