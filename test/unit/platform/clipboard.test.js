import Clipboard from '@react-native-clipboard/clipboard';

import { clipboard } from '../../../src/platform/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));

test('copies text', async () => {
  await clipboard.setString('K7RM4XQ9');

  expect(Clipboard.setString).toHaveBeenCalledWith('K7RM4XQ9');
});
