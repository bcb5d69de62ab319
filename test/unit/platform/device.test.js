import { getLocales, getTimeZone } from 'react-native-localize';

import { device } from '../../../src/platform/device';

jest.mock('react-native-localize', () => ({
  getLocales: jest.fn(),
  getTimeZone: jest.fn(),
  uses24HourClock: jest.fn(),
}));

test('follows a time zone change without a restart', () => {
  getTimeZone.mockReturnValue('America/Los_Angeles');
  device.getTimeZone();

  getTimeZone.mockReturnValue('America/New_York');

  expect(device.getTimeZone()).toBe('America/New_York');
});

test('lists language tags in order of preference', () => {
  getLocales.mockReturnValue([
    { languageTag: 'es-MX', languageCode: 'es' },
    { languageTag: 'en-US', languageCode: 'en' },
  ]);

  expect(device.getLanguageTags()).toEqual(['es-MX', 'en-US']);
});
