const OUTCOME_KEY = 'biometrics:outcome';
const ENROLMENT_KEY = 'biometrics:isEnrolled';

/** Answers each prompt with the configured outcome, which survives a relaunch. */
export const createBiometrics = ({ storage }) => {
  let promptCount = 0;
  const isEnrolled = () => storage.getItem(ENROLMENT_KEY) !== 'false';

  return {
    isAvailable: async () => isEnrolled(),

    authenticate: async () => {
      if (!isEnrolled()) {
        throw new Error('No biometric or device credential is enrolled');
      }
      promptCount += 1;
      const outcome = storage.getItem(OUTCOME_KEY) ?? 'success';
      if (outcome === 'lockout') {
        throw new Error('Too many failed attempts');
      }
      return outcome === 'success';
    },

    // Test controls
    getPromptCount: () => promptCount,
    /** @param {'success'|'cancel'|'lockout'} outcome */
    setOutcome: outcome => storage.setItem(OUTCOME_KEY, outcome),
    setEnrolled: value => storage.setItem(ENROLMENT_KEY, String(value)),
  };
};
