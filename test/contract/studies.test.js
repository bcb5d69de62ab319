import { v4 as createUuid } from 'uuid';

import { describeContract } from '../support/contract/backends';
import {
  STUDY_FIELDS,
  createBookedVisit,
  createStudy,
  expectInvalidFields,
  expectRefusal,
  postEnrolment,
  readBody,
} from '../support/contract/scenarios';

describeContract(backend => {
  test('a new study has no contacts and no visit reminders', async () => {
    const { study } = await createStudy(backend);

    expect(study).toEqual({
      id: expect.any(String),
      ...STUDY_FIELDS,
      contactPhone: null,
      contactEmail: null,
      emergencyPhone: null,
      visitRemindersEnabled: false,
    });
  });

  test('a repeated create adds one study', async () => {
    const { coordinator, study } = await createStudy(backend);

    const response = await coordinator.post('/studies', study);

    expect(response.status).toBe(201);
    expect(await readBody(coordinator.get('/studies'))).toEqual({
      items: [study],
      nextCursor: null,
    });
  });

  test('an update stores the phone number as E.164', async () => {
    const { coordinator, study } = await createStudy(backend);
    const path = `/studies/${study.id}`;

    await coordinator.patch(path, { contactPhone: '+1 (212) 555-0142' });

    expect(await readBody(coordinator.get(path))).toEqual({
      ...study,
      contactPhone: '+12125550142',
    });
  });

  test('a create names each invalid field', async () => {
    const { coordinator } = await createStudy(backend);

    await expectInvalidFields(
      coordinator.post('/studies', {
        id: createUuid(),
        ...STUDY_FIELDS,
        name: 'x'.repeat(121),
        contactEmail: 'desk',
      }),
      { name: 'too_long', contactEmail: 'invalid_email' },
    );
  });

  test('the summary counts enrolments by status', async () => {
    const scenario = await createBookedVisit(backend);
    const { coordinator, study } = scenario;
    await postEnrolment(scenario, { participantNumber: 'P-002' });

    expect(
      await readBody(coordinator.get(`/studies/${study.id}/summary`)),
    ).toEqual({ activeCount: 1, invitedCount: 1, todayVisitCount: 0 });
  });

  test('the study of another coordinator is not found', async () => {
    const { study } = await createStudy(backend);
    const { coordinator } = await createStudy(backend);

    await expectRefusal(
      coordinator.get(`/studies/${study.id}`),
      404,
      'not_found',
    );
  });

  test('a participant is forbidden to list studies', async () => {
    const participant = await backend.createAccount({ role: 'participant' });

    await expectRefusal(participant.get('/studies'), 403, 'forbidden');
  });
});
