import { Linking, Platform } from 'react-native';

import { links } from '../../../src/platform/links';

test.each([
  ['ios', 'https://maps.apple.com/?q=A%26E%20%232'],
  ['android', 'geo:0,0?q=A%26E%20%232'],
])('opens an encoded map query on %s', async (os, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os);

  await links.openMap('A&E #2');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(links.openUrl('tel:+3225550100')).rejects.toThrow('No Activity');
});

test("opens the app's system settings", async () => {
  await links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
