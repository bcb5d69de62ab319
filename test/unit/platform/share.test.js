import Share from 'react-native-share';

import { share } from '../../../src/platform/share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares text, and treats dismissal as success', async () => {
  await share.shareText('K7RM 4XQ9');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'K7RM 4XQ9',
    failOnCancel: false,
  });
});

test('shares a file by URI and type', async () => {
  await share.shareFile({
    path: '/cache/exports/My diary.pdf',
    mimeType: 'application/pdf',
    title: 'Diary',
  });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/exports/My%20diary.pdf',
    type: 'application/pdf',
    title: 'Diary',
    failOnCancel: false,
  });
});
