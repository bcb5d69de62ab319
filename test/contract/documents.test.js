import { v4 as createUuid } from 'uuid';

import { describeContract } from '../support/contract/backends';
import {
  createEnrolledParticipant,
  expectInvalidFields,
  expectRefusal,
  postVisit,
  readBody,
  readItems,
} from '../support/contract/scenarios';
import { createPdfFile, createUploadForm } from '../support/data/documents';

const FILE = createPdfFile('First wording');
const AMENDED_FILE = createPdfFile('Amended wording');

const postUpload = (coordinator, path, fields) =>
  coordinator.post(path, createUploadForm({ id: createUuid(), ...fields }));

const postDocument = ({ coordinator, study }, fields) =>
  postUpload(coordinator, '/documents', {
    studyId: study.id,
    title: 'Consent form',
    category: 'consent',
    file: FILE,
    ...fields,
  });

const readFile = async (account, path, version) =>
  new Uint8Array(
    await readBody(
      account.get(`${path}/file`, {
        params: { version },
        responseType: 'arraybuffer',
      }),
    ),
  );

describeContract(backend => {
  const createDocument = async () => {
    const scenario = await createEnrolledParticipant(backend);
    const { id } = await readBody(postDocument(scenario));
    const path = `/documents/${id}`;
    const addVersion = () =>
      readBody(
        postUpload(scenario.coordinator, `${path}/versions`, {
          file: AMENDED_FILE,
        }),
      );
    return { ...scenario, id, path, addVersion };
  };

  test('an upload for one participant returns the document in full', async () => {
    const scenario = await createEnrolledParticipant(backend);
    const { participant, enrolment, study } = scenario;

    const { status, data } = await postDocument(scenario, {
      participantId: participant.id,
    });

    expect(status).toBe(201);
    expect(data).toEqual({
      id: expect.any(String),
      studyId: study.id,
      title: 'Consent form',
      category: 'consent',
      version: 1,
      fileName: FILE.name,
      mimeType: 'application/pdf',
      sizeBytes: FILE.bytes.length,
      sha256: expect.stringMatching(/^[\da-f]{64}$/),
      uploadedAt: expect.any(String),
      enrolmentId: enrolment.id,
      participantId: participant.id,
      participantNumber: 'P-001',
      participantName: 'Maria Lopez',
      audienceCount: 1,
      openedCount: 0,
    });
  });

  test('content of another type is refused', async () => {
    const scenario = await createEnrolledParticipant(backend);
    const file = { name: 'notes.pdf', bytes: new TextEncoder().encode('Text') };

    await expectInvalidFields(postDocument(scenario, { file }), {
      file: 'unsupported_type',
    });
  });

  test('a repeated upload adds nothing', async () => {
    const scenario = await createDocument();

    await readBody(postDocument(scenario, { id: scenario.id }));

    const items = await readItems(scenario.participant.get('/documents'));
    expect(items).toMatchObject([{ id: scenario.id, openedCount: null }]);
  });

  test('a repeated id with another audience conflicts', async () => {
    const scenario = await createDocument();
    const fields = { id: scenario.id, participantId: scenario.participant.id };

    await expectRefusal(postDocument(scenario, fields), 409, 'id_conflict');
  });

  test('each version notifies the participant', async () => {
    const { participant, id, addVersion } = await createDocument();

    await addVersion();

    expect(await readItems(participant.get('/notifications'))).toMatchObject(
      ['document_updated', 'document_added'].map(event => ({
        kind: 'document',
        documentId: id,
        details: { event, documentTitle: 'Consent form' },
      })),
    );
  });

  test('a participant downloads only the current version', async () => {
    const { participant, path, addVersion } = await createDocument();

    await addVersion();

    expect(await readFile(participant, path, 2)).toEqual(
      Uint8Array.from(AMENDED_FILE.bytes),
    );
    const staleRequest = participant.get(`${path}/file?version=1`);
    await expectRefusal(staleRequest, 409, 'version_conflict');
  });

  test('a coordinator lists and downloads earlier versions', async () => {
    const { coordinator, path, addVersion } = await createDocument();

    await addVersion();

    expect(await readItems(coordinator.get(`${path}/versions`))).toMatchObject([
      { version: 2, uploaderName: 'Dana Whitfield' },
      { version: 1, sizeBytes: FILE.bytes.length },
    ]);
    expect(await readFile(coordinator, path, 1)).toEqual(
      Uint8Array.from(FILE.bytes),
    );
  });

  test('the audience shows who opened the current version', async () => {
    const { coordinator, participant, enrolment, path } =
      await createDocument();

    await readBody(participant.post(`${path}/opened`, { version: 1 }));

    expect(await readItems(coordinator.get(`${path}/audience`))).toEqual([
      {
        enrolmentId: enrolment.id,
        participantNumber: 'P-001',
        participantName: 'Maria Lopez',
        openedAt: expect.any(String),
      },
    ]);
  });

  test('an update changes only the given field', async () => {
    const { coordinator, path } = await createDocument();

    expect(
      await readBody(coordinator.patch(path, { title: ' Consent B ' })),
    ).toMatchObject({ title: 'Consent B', category: 'consent', version: 1 });
  });

  test('removal hides the document and unlinks its visits', async () => {
    const scenario = await createDocument();
    const { coordinator, participant, id, path } = scenario;
    await readBody(postVisit(scenario, { directionsDocId: id }));

    await readBody(coordinator.delete(path));

    await expectRefusal(participant.get(`${path}/file`), 404, 'not_found');
    expect(await readItems(participant.get('/visits'))).toMatchObject([
      { directionsDocId: null, version: 2 },
    ]);
  });
});
