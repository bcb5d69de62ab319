import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl } from '../support/app/controls';
import { renderApp } from '../support/app/renderApp';
import { createEnrolledParticipant } from '../support/app/scenarios';
import { createPdfFile, listSavedFiles } from '../support/data/documents';

const CONSENT_ROW = /^Informed consent form, /;
const PNG_FILE = { name: 'map.png', bytes: Uint8Array.of(0x89, 80, 78, 71) };

const waitForSavedCount = count =>
  waitFor(() =>
    expect(screen.queryAllByLabelText(/, Saved on this phone$/)).toHaveLength(
      count,
    ),
  );

const openDocuments = async (file = createPdfFile('First wording', 'End')) => {
  const scenario = createEnrolledParticipant();
  const { api, coordinator, user, enrolment } = scenario;
  const path = `/documents/${api.addDocument({ file }).id}`;
  api.addDocument({
    title: 'Parking',
    category: 'directions',
    file: PNG_FILE,
    enrolmentId: enrolment.id,
  });
  const app = await renderApp({ api, user });
  await pressControl('tab', 'Documents');
  await screen.findByRole('button', { name: CONSENT_ROW });
  const team = api.actAs(coordinator);
  return {
    ...scenario,
    ...app,
    files: app.platform.files,
    getOpenedCount: () => team.get(path).openedCount,
    removeConsent: () => team.delete(path),
    addVersion: () =>
      team.post(`${path}/versions`, {
        id: 'second',
        file: createPdfFile('Amended wording'),
      }),
  };
};

const openWithOutdatedCopy = async () => {
  const app = await openDocuments();
  await pressButton('Save all for offline');
  await waitForSavedCount(2);
  app.addVersion();
  await screen.findByText('New version available');
  return app;
};

test('a row names the category, size, audience and saved state', async () => {
  await openDocuments();

  expect(
    screen.getByRole('button', {
      name: 'Parking, Directions · 1 KB, Only for you, Not saved on this phone',
    }),
  ).toBeOnTheScreen();
});

test('opening downloads the file, shows its pages and marks the row as saved', async () => {
  await openDocuments();

  await pressButton(CONSENT_ROW);
  await screen.findByText('Page 1 of 2');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /^Informed.*, Saved on this/ }),
  ).toBeOnTheScreen();
});

test('opening is reported to the study team', async () => {
  const { getOpenedCount } = await openDocuments();

  await pressButton(CONSENT_ROW);

  await waitFor(() => expect(getOpenedCount()).toBe(1));
});

test('the zoom buttons scale a PDF', async () => {
  await openDocuments();
  await pressButton(CONSENT_ROW);

  await pressButton('Zoom in');
  await pressButton('Zoom in');
  await pressButton('Zoom out');

  await waitFor(() =>
    expect(screen.getByTestId('pdf-view')).toHaveStyle({
      transform: [{ scale: 1.5 }],
    }),
  );
});

test('an image that fails to decode says so', async () => {
  await openDocuments();
  await pressButton(/^Parking, /);

  fireEvent(await screen.findByRole('img', { name: 'Parking' }), 'error');

  expect(await screen.findByText(/could not show this/)).toBeOnTheScreen();
});

test('a PDF that cannot be rendered does not count as opened', async () => {
  const { api } = await openDocuments(createPdfFile());

  await pressButton(CONSENT_ROW);

  await screen.findByText('We could not show this file');
  expect(api.requests.filter(({ method }) => method === 'POST')).toEqual([]);
});

test('a failed download can be retried in the viewer', async () => {
  const { files } = await openDocuments();
  files.failNextDownload();
  await pressButton(CONSENT_ROW);
  await screen.findByText("The download didn't finish");

  await pressButton('Try again');

  expect(await screen.findByText(/First wording/)).toBeOnTheScreen();
});

test('cancelling in the viewer returns to the list and keeps no file', async () => {
  const { files, platform, user } = await openDocuments();
  files.holdDownloads();
  await pressButton(CONSENT_ROW);
  await screen.findByText('Downloading · 50%');

  await pressButton('Cancel download');

  await screen.findByRole('button', { name: CONSENT_ROW });
  expect(await listSavedFiles(platform, user.id)).toEqual([]);
});

test('Save all continues past a failure, which its row can retry', async () => {
  const { files, getOpenedCount } = await openDocuments();
  files.failNextDownload();
  await pressButton('Save all for offline');
  await screen.findByText('Some documents were not saved');
  await waitForSavedCount(1);

  await pressButton('Try again');

  await waitForSavedCount(2);
  expect(getOpenedCount()).toBe(0);
});

test('stopping Save all starts no further download', async () => {
  const { api, files } = await openDocuments();
  files.holdDownloads();
  await pressButton('Save all for offline');
  await screen.findByText('Downloading · 50%');

  await pressButton('Stop saving');

  await screen.findByRole('button', { name: 'Save all for offline' });
  expect(api.requests.filter(({ url }) => /\/file/.test(url))).toHaveLength(1);
});

test('a document that is not saved opens when the connection returns', async () => {
  const { platform } = await openDocuments();
  platform.network.setConnected(false);
  await pressButton(CONSENT_ROW);
  await screen.findByText(/^You are offline/);

  platform.network.setConnected(true);

  expect(await screen.findByText(/First wording/)).toBeOnTheScreen();
});

test('the list is available offline although its tab was never opened', async () => {
  const { api, user } = createEnrolledParticipant();
  api.addDocument();
  const { relaunch } = await renderApp({ api, user });
  await screen.findByText('No visits scheduled yet');

  await relaunch({ isConnected: false });
  await pressControl('tab', 'Documents');

  expect(await screen.findByText('Informed consent form')).toBeOnTheScreen();
});

test('offline, an outdated copy opens with a note', async () => {
  const { relaunch } = await openWithOutdatedCopy();
  await relaunch({ isConnected: false });

  await pressControl('tab', 'Documents');
  await pressButton(CONSENT_ROW);

  expect(await screen.findByText(/First wording/)).toBeOnTheScreen();
  expect(screen.getByText('This is an older version')).toBeOnTheScreen();
});

test('online, an outdated copy is not shown while its replacement downloads', async () => {
  const { files } = await openWithOutdatedCopy();
  const releaseDownloads = files.holdDownloads();

  await pressButton(CONSENT_ROW);
  await screen.findByText('Downloading · 50%');
  expect(screen.queryByText(/First wording/)).toBeNull();

  releaseDownloads();
  expect(await screen.findByText(/Amended wording/)).toBeOnTheScreen();
});

test('when the replacement fails, the outdated copy opens with a note', async () => {
  const { files } = await openWithOutdatedCopy();
  files.failNextDownload();

  await pressButton(CONSENT_ROW);

  expect(await screen.findByText(/First wording/)).toBeOnTheScreen();
  expect(screen.getByText(/did not finish downloading/)).toBeOnTheScreen();
});

test('a document that is removed while open is replaced by a message', async () => {
  const { removeConsent } = await openDocuments();
  await pressButton(CONSENT_ROW);
  await screen.findByText(/First wording/);

  removeConsent();

  expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
});
