import { createStore } from '../utils/store';

/** Loads the account's settings on this phone, which outlive a sign-out. Values are JSON. */
export const loadPreferences = async database => {
  const { rows } = await database.execute(
    'SELECT name, value FROM preferences',
  );
  const store = createStore(
    Object.fromEntries(rows.map(row => [row.name, JSON.parse(row.value)])),
  );
  return {
    getState: store.getState,
    subscribe: store.subscribe,
    get: (name, defaultValue) => store.getState()[name] ?? defaultValue,
    set: async (name, value) => {
      await database.execute(
        'INSERT OR REPLACE INTO preferences (name, value) VALUES (?, ?)',
        [name, JSON.stringify(value)],
      );
      store.setState({ [name]: value });
    },
  };
};
