import { NativeModules } from 'react-native';

const nativeModule = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };
NativeModules.ReactNativeBiometrics = nativeModule;
// The library reads NativeModules when it loads.
const { createBiometrics } = require('../../../src/platform/biometrics');

const PROMPT = { message: 'Unlock', cancelLabel: 'No', passcodeLabel: 'Code' };

test('prompts with the given labels and allows the device passcode', async () => {
  nativeModule.simplePrompt.mockResolvedValue({ success: true });

  expect(await createBiometrics().authenticate(PROMPT)).toBe(true);
  expect(nativeModule.simplePrompt).toHaveBeenLastCalledWith({
    allowDeviceCredentials: true,
    promptMessage: 'Unlock',
    cancelButtonText: 'No',
    fallbackPromptMessage: 'Code',
  });
});

test.each([{ success: false, error: 'User cancellation' }, {}])(
  'does not authenticate when the prompt resolves %j',
  async result => {
    nativeModule.simplePrompt.mockResolvedValue(result);

    expect(await createBiometrics().authenticate(PROMPT)).toBe(false);
  },
);

test('rejects on lockout', async () => {
  nativeModule.simplePrompt.mockRejectedValue(new Error('Too many attempts'));

  await expect(createBiometrics().authenticate(PROMPT)).rejects.toThrow(
    'Too many attempts',
  );
});

test.each([true, false])('reports available=%s', async available => {
  nativeModule.isSensorAvailable.mockResolvedValue({ available });

  expect(await createBiometrics().isAvailable()).toBe(available);
});
