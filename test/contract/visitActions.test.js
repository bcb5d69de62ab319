import { describeContract } from '../support/contract/backends';
import {
  createBookedVisit,
  expectRefusal,
  getInstantInDays,
  readBody,
  readItems,
} from '../support/contract/scenarios';

const requestReschedule = ({ participant, visitPath }) =>
  participant.post(`${visitPath}/reschedule-request`, {
    version: 1,
    note: 'Afternoons suit me',
  });

const listActionItems = ({ coordinator, study }) =>
  readItems(
    coordinator.get('/action-items', { params: { studyId: study.id } }),
  );

describeContract(backend => {
  const createImminentVisit = () =>
    createBookedVisit(backend, { startsAt: getInstantInDays(1) });

  test('a confirmation sets the reply and keeps the version', async () => {
    const { participant, visitPath } = await createBookedVisit(backend);

    expect(
      await readBody(participant.post(`${visitPath}/confirm`, { version: 1 })),
    ).toMatchObject({
      version: 1,
      reply: { kind: 'confirmed', note: null, createdAt: expect.any(String) },
    });
  });

  test('a cancelled visit cannot be confirmed', async () => {
    const { participant, visitPath, patchVisit } = await createBookedVisit(
      backend,
    );
    await patchVisit({ status: 'cancelled' });

    await expectRefusal(
      participant.post(`${visitPath}/confirm`, { version: 2 }),
      409,
      'visit_closed',
    );
  });

  test('a changed startsAt clears the reply and the seen mark', async () => {
    const scenario = await createBookedVisit(backend);
    await requestReschedule(scenario);

    expect(
      await readBody(scenario.patchVisit({ startsAt: getInstantInDays(8) })),
    ).toMatchObject({ reply: null, isSeen: false });
  });

  test('a reschedule request is an action item', async () => {
    const scenario = await createBookedVisit(backend);

    const visit = await readBody(requestReschedule(scenario));

    expect(await listActionItems(scenario)).toEqual([
      {
        id: expect.any(String),
        kind: 'reschedule_request',
        enrolmentId: scenario.enrolment.id,
        participantNumber: 'P-001',
        participantName: 'Maria Lopez',
        phone: null,
        codeExpiresAt: null,
        visit,
      },
    ]);
  });

  test('declining a request sends the note to the participant', async () => {
    const scenario = await createBookedVisit(backend);
    const { coordinator, visitPath, listNotifications } = scenario;
    const note = 'The scanner is booked';
    await requestReschedule(scenario);

    const visit = await readBody(
      coordinator.post(`${visitPath}/reschedule-request/decline`, { note }),
    );

    expect(visit.reply).toMatchObject({ kind: 'reschedule_declined', note });
    expect((await listNotifications())[0]).toMatchObject({
      kind: 'appointment_change',
      details: { event: 'reschedule_declined', note },
    });
  });

  test.each([
    ['participant', 'seen'],
    ['coordinator', 'contacted'],
  ])('the %s resolves an unseen change through /%s', async (role, action) => {
    const scenario = await createImminentVisit();
    expect(await listActionItems(scenario)).toMatchObject([
      { kind: 'unseen_change' },
    ]);

    await scenario[role].post(`${scenario.visitPath}/${action}`, {
      version: 1,
    });

    expect(await listActionItems(scenario)).toEqual([]);
  });

  test('a seen mark for a stale version is ignored', async () => {
    const { participant, visitPath, patchVisit } = await createImminentVisit();
    await patchVisit({ location: 'Room 9' });

    await readBody(participant.post(`${visitPath}/seen`, { version: 1 }));

    expect((await participant.get(visitPath)).data.isSeen).toBe(false);
  });

  test('a past visit is an action item until it has an outcome', async () => {
    const scenario = await createBookedVisit(backend, {
      startsAt: getInstantInDays(-1),
    });
    expect(await listActionItems(scenario)).toMatchObject([
      { kind: 'missing_outcome' },
    ]);

    await scenario.patchVisit({ status: 'missed' });

    expect(await listActionItems(scenario)).toEqual([]);
  });

  test('voiding removes the visit and redacts its notifications', async () => {
    const { coordinator, participant, visit, visitPath, listNotifications } =
      await createBookedVisit(backend);

    await coordinator.post(`${visitPath}/void`, { reason: 'Wrong person' });

    await expectRefusal(participant.get(visitPath), 404, 'not_found');
    const redacted = { studyName: null, visitTitle: null, location: null };
    expect(await listNotifications()).toMatchObject([
      {
        visitId: null,
        details: { ...redacted, event: 'voided', startsAt: visit.startsAt },
      },
      {
        visitId: null,
        readAt: expect.any(String),
        details: { ...redacted, event: 'redacted', startsAt: null },
      },
    ]);
  });
});
