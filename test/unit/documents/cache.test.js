import { getDocumentCache } from '../../../src/services/documents/documentCache';
import { recordOpening } from '../../../src/services/documents/openings';
import { DEFAULT_NOW, setNow } from '../../support/app/clock';
import { launchHeadless } from '../../support/app/headlessPhone';
import { createStudyWithActions } from '../../support/app/scenarios';
import { createPdfFile, listSavedFiles } from '../../support/data/documents';

const FILE_ROUTE = 'GET /documents/:id/file';

beforeEach(() => setNow(DEFAULT_NOW));

afterAll(() => jest.useRealTimers());

const createPhone = async () => {
  const study = createStudyWithActions();
  const { api, coordinator, participant } = study;
  const { id } = api.addDocument({ file: createPdfFile('First wording') });
  const phone = await launchHeadless({ api });
  await phone.signIn(participant);
  const account = phone.getAccount();
  const { platform } = phone;
  const { copyStore, downloadStore } = getDocumentCache({ platform, account });
  const getDocument = () => coordinator.get(`/documents/${id}`);
  return {
    ...study,
    ...phone,
    id,
    account,
    downloadStore,
    getDocument,
    files: platform.files,
    download: () => downloadStore.start(getDocument()),
    listFiles: () => listSavedFiles(platform, participant.id),
    readCopy: () =>
      platform.files.readText(
        copyStore.getPath(copyStore.getState().copies[id].fileName),
      ),
    addVersion: () =>
      coordinator.post(`/documents/${id}/versions`, {
        id: 'second',
        file: createPdfFile('Amended wording'),
      }),
    waitForHalf: () =>
      new Promise(resolve =>
        downloadStore.subscribe(state => state[id]?.progress > 0 && resolve()),
      ),
  };
};

const createPhoneWithCopy = async () => {
  const phone = await createPhone();
  await phone.download();
  return phone;
};

const countDownloads = api =>
  api.requests.filter(({ path }) => path.endsWith('/file')).length;

describe('download', () => {
  test('a newer version replaces the copy', async () => {
    const phone = await createPhoneWithCopy();
    phone.addVersion();

    expect(await phone.download()).toBe(true);

    expect(phone.readCopy()).toContain('Amended wording');
    expect(await phone.listFiles()).toHaveLength(1);
  });

  test.each([
    [
      'an error response',
      ({ api }) => api.failNext(FILE_ROUTE, { status: 503 }),
    ],
    ['a network failure', ({ api }) => api.failNext(FILE_ROUTE)],
    ['an interruption', ({ files }) => files.failNextDownload()],
    ['a full disk', ({ files }) => files.setDiskFull(true)],
    ['a full database', ({ platform }) => platform.sqlite.setDiskFull(true)],
    [
      'a body of another size with status 200',
      ({ api }) => api.failNext(FILE_ROUTE, { status: 200 }),
    ],
  ])('%s keeps the old copy and nothing else', async (name, injectFault) => {
    const phone = await createPhoneWithCopy();
    phone.addVersion();
    injectFault(phone);

    expect(await phone.download()).toBe(false);

    expect(phone.readCopy()).toContain('First wording');
    expect(await phone.listFiles()).toHaveLength(1);
    expect(phone.downloadStore.getState()[phone.id]).toEqual({
      hasFailed: true,
    });
  });

  test('two requests share one transfer', async () => {
    const phone = await createPhone();

    await Promise.all([phone.download(), phone.download()]);

    expect(countDownloads(phone.api)).toBe(1);
  });

  test('cancelling removes the partial file and reports no failure', async () => {
    const phone = await createPhone();
    phone.files.holdDownloads();
    phone.download();
    await phone.waitForHalf();

    await phone.downloadStore.cancel(phone.id);

    expect(await phone.listFiles()).toEqual([]);
    expect(phone.downloadStore.getState()[phone.id]).toBeUndefined();
  });

  test('the next launch removes the partial file of a killed process', async () => {
    const phone = await createPhone();
    phone.files.holdDownloads();
    phone.download();
    await phone.waitForHalf();

    await (await phone.relaunch()).sync();

    expect(await phone.listFiles()).toEqual([]);
  });

  test('a 401 ends the session', async () => {
    const phone = await createPhone();
    phone.api.revokeSessions(phone.participant);

    await phone.download();

    expect(phone.session.getState().endReason).toBe('expired');
  });
});

describe('sign-out', () => {
  test('removes the copies', async () => {
    const phone = await createPhoneWithCopy();

    await phone.session.signOut();

    expect(await phone.listFiles()).toEqual([]);
  });

  test('a download in flight writes nothing afterwards', async () => {
    const phone = await createPhone();
    const releaseDownloads = phone.files.holdDownloads();
    const result = phone.download();
    await phone.waitForHalf();

    await phone.session.signOut();
    releaseDownloads();

    expect(await result).toBe(false);
    expect(await phone.listFiles()).toEqual([]);
  });

  test('a closed account starts no download', async () => {
    const phone = await createPhone();
    await phone.session.signOut();

    await phone.download();

    expect(countDownloads(phone.api)).toBe(0);
  });
});

describe('sync', () => {
  test('removes the copy of a removed document', async () => {
    const phone = await createPhoneWithCopy();
    phone.coordinator.delete(`/documents/${phone.id}`);

    await phone.sync();

    expect(await phone.listFiles()).toEqual([]);
  });

  test('keeps the copies when the list cannot be fetched', async () => {
    const phone = await createPhoneWithCopy();
    phone.api.failNext('GET /documents', { status: 503 });

    await phone.sync();

    expect(await phone.listFiles()).toHaveLength(1);
  });

  test('a withdrawal removes the copies even if the list cannot be fetched', async () => {
    const phone = await createPhoneWithCopy();
    phone.withdraw();
    phone.api.failNext('GET /documents', { status: 503 });

    await phone.sync();

    expect(await phone.listFiles()).toEqual([]);
  });

  test('downloads the directions of the next visit only, and once', async () => {
    const phone = await createPhone();
    const { api, id } = phone;
    const otherId = api.addDocument().id;
    api.addVisit({ startsAt: '2027-03-01T14:00Z', directionsDocId: otherId });
    api.addVisit({ startsAt: '2027-03-10T14:00Z', directionsDocId: id });
    api.addVisit({ startsAt: '2027-03-20T14:00Z', directionsDocId: otherId });

    await phone.sync();
    await phone.sync();

    expect(phone.readCopy()).toContain('First wording');
    expect(countDownloads(api)).toBe(1);
  });

  test('a prefetch is not an opening', async () => {
    const phone = await createPhone();
    phone.api.addVisit({ directionsDocId: phone.id });

    await phone.sync();

    expect(await phone.listFiles()).toHaveLength(1);
    expect(phone.getDocument().openedCount).toBe(0);
  });

  test('reports an offline opening, with its time, after a relaunch', async () => {
    const phone = await createPhoneWithCopy();
    phone.api.setOffline(true);
    await recordOpening(phone.account, { documentId: phone.id, version: 1 });
    phone.api.setOffline(false);
    setNow('2027-03-10T14:00:00Z');

    await (await phone.relaunch()).sync();

    const { items } = phone.coordinator.get(`/documents/${phone.id}/audience`);
    expect(items[0].openedAt).toMatch(/^2027-03-08T14/);
  });

  test('an opening of a removed document does not block later ones', async () => {
    const phone = await createPhoneWithCopy();

    await recordOpening(phone.account, { documentId: 'absent', version: 1 });
    await recordOpening(phone.account, { documentId: phone.id, version: 1 });

    expect(phone.getDocument().openedCount).toBe(1);
  });
});
