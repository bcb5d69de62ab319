/** Unavailable by default, like the release gateway. */
export const createPushGateway = () => {
  const calls = [];
  const behaviour = { isAvailable: false, error: null, delay: null };

  const recordCall = async call => {
    calls.push(call);
    await behaviour.delay;
    if (behaviour.error) {
      throw behaviour.error;
    }
    return behaviour.isAvailable;
  };

  return {
    register: token => recordCall({ method: 'register', token }),
    unregister: async () => {
      await recordCall({ method: 'unregister' });
    },

    // Test controls
    getCalls: () => [...calls],
    /** Sets any of isAvailable, error and delay (a promise that calls wait for). */
    setBehaviour: changes => Object.assign(behaviour, changes),
  };
};
