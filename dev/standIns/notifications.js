import { createStoredState } from './storedState';

const MAX_TRIGGER_COUNT = 64;

const INITIAL_STATE = {
  isGranted: false,
  isGrantedOnRequest: true,
  requestCount: 0,
  canScheduleExact: true,
  exactAlarmSettingsOpenCount: 0,
  channelName: null,
  triggers: [],
  displayed: [],
  deliveryLog: [],
  pendingPress: null,
};

const withoutId = (items, id) => items.filter(item => item.id !== id);

const deliverNotification = (state, { id, title, body, data }) => {
  if (state.isGranted && state.channelName) {
    const notification = { id, title, body, data };
    state.displayed = [...withoutId(state.displayed, id), notification];
    state.deliveryLog.push(notification);
  }
};

const fireDueTriggers = (state, { includeInexact }) => {
  const dueTriggers = state.triggers.filter(
    ({ isArmed, isExact, timestamp }) =>
      isArmed && timestamp <= Date.now() && (isExact || includeInexact),
  );
  state.triggers = state.triggers.filter(item => !dueTriggers.includes(item));
  dueTriggers.forEach(trigger => deliverNotification(state, trigger));
};

const addTrigger = (state, trigger) => {
  if (trigger.timestamp <= Date.now()) {
    throw new Error(`timestamp=${trigger.timestamp} must be in the future`);
  }
  // An exact trigger without the permission is listed, but never fires.
  const isArmed = !trigger.isExact || state.canScheduleExact;
  state.triggers = [
    ...withoutId(state.triggers, trigger.id),
    { ...trigger, isArmed },
  ]
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_TRIGGER_COUNT);
};

const toPermissions = ({ isGranted, canScheduleExact }) => ({
  isGranted,
  canScheduleExact,
});

const toListedTrigger = ({ id, title, body, data, timestamp, isExact }) => ({
  id,
  title,
  body,
  data,
  timestamp,
  isExact,
});

/**
 * An exact trigger fires as soon as Date.now() passes its timestamp. An inexact
 * one stays pending until deliverLateTriggers().
 */
export const createNotifications = ({ storage }) => {
  const storedState = createStoredState(
    storage,
    'notifications',
    INITIAL_STATE,
  );
  let pressListener = null;

  const updateState = change =>
    storedState.update(state => {
      fireDueTriggers(state, { includeInexact: false });
      return change(state);
    });

  return {
    getPermissions: async () => updateState(toPermissions),
    requestPermission: async () =>
      updateState(state => {
        state.requestCount += 1;
        state.isGranted = state.isGranted || state.isGrantedOnRequest;
        return toPermissions(state);
      }),
    openExactAlarmSettings: async () =>
      updateState(state => (state.exactAlarmSettingsOpenCount += 1)),
    prepareChannel: async name =>
      updateState(state => (state.channelName = name)),
    listTriggers: async () =>
      updateState(state => state.triggers.map(toListedTrigger)),
    scheduleTrigger: async trigger =>
      updateState(state => addTrigger(state, trigger)),
    cancelTrigger: async id =>
      updateState(state => (state.triggers = withoutId(state.triggers, id))),
    listDisplayed: async () => updateState(state => state.displayed),
    display: async notification =>
      updateState(state => deliverNotification(state, notification)),
    cancelDisplayed: async id =>
      updateState(state => (state.displayed = withoutId(state.displayed, id))),
    cancelAll: async () =>
      updateState(state =>
        Object.assign(state, { triggers: [], displayed: [] }),
      ),
    subscribeToPresses: listener => {
      pressListener = listener;
      const { pendingPress } = storedState.read();
      if (pendingPress) {
        updateState(state => (state.pendingPress = null));
        listener(pendingPress);
      }
      return () => {
        pressListener = null;
      };
    },

    // Test controls
    getState: () => updateState(state => state),
    /** Sets any of isGranted, isGrantedOnRequest and canScheduleExact. */
    setPermissions: permissions =>
      updateState(state => Object.assign(state, permissions)),
    deliverLateTriggers: () =>
      updateState(state => fireDueTriggers(state, { includeInexact: true })),
    /** A force stop cancels the alarms while notifee still lists the triggers. */
    disarmTriggers: () =>
      updateState(state =>
        state.triggers.forEach(item => (item.isArmed = false)),
      ),
    /** Before the app has subscribed, the press is kept for it, as on a cold start. */
    press: ({ id, data }) => {
      updateState(state => {
        state.displayed = withoutId(state.displayed, id);
        state.pendingPress = pressListener ? null : data;
      });
      pressListener?.(data);
    },
  };
};
