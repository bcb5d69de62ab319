import ReactNativeBiometrics from 'react-native-biometrics';

/** The system's fingerprint, face or device passcode prompt. */
export const createBiometrics = () => {
  const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: true });

  return {
    isAvailable: async () => (await sensor.isSensorAvailable()).available,

    /**
     * Resolves true on success and false on user cancellation. Rejects on
     * lockout, on system cancellation and when no credential is enrolled.
     */
    authenticate: async ({ message, cancelLabel, passcodeLabel }) => {
      const { success } = await sensor.simplePrompt({
        promptMessage: message,
        cancelButtonText: cancelLabel,
        fallbackPromptMessage: passcodeLabel,
      });
      return success === true;
    },
  };
};
