import { describeContract } from '../support/contract/backends';
import {
  createBookedVisit,
  createEnrolledParticipant,
  createInvitedParticipant,
  createStudy,
  expectInvalidFields,
  expectRefusal,
  postEnrolment,
  readBody,
  readItems,
} from '../support/contract/scenarios';

const redeemCode = (participant, code) =>
  participant.post('/enrolments/redeem', { code });

describeContract(backend => {
  test('a new enrolment is invited and has a code', async () => {
    const { study, enrolment } = await createInvitedParticipant(backend);

    expect(enrolment).toEqual({
      id: expect.any(String),
      studyId: study.id,
      participantId: null,
      displayName: null,
      participantNumber: 'P-001',
      status: 'invited',
      code: expect.stringMatching(/^[A-HJKMNP-Z2-9]{8}$/),
      codeExpiresAt: expect.any(String),
      phone: null,
      nextVisitAt: null,
      withdrawnAt: null,
      createdAt: expect.any(String),
      smsStatus: null,
    });
  });

  test('sendSms queues a text message', async () => {
    const request = postEnrolment(await createStudy(backend), {
      phone: '+1 212 555 0199',
      sendSms: true,
    });

    expect(await readBody(request)).toMatchObject({
      phone: '+12125550199',
      smsStatus: 'queued',
    });
  });

  test('a participant number is unique in its study', async () => {
    const scenario = await createInvitedParticipant(backend);

    await expectRefusal(
      postEnrolment(scenario),
      409,
      'participant_number_taken',
    );
  });

  test('an invalid phone number is a field error', async () => {
    const { coordinator, enrolment } = await createInvitedParticipant(backend);

    await expectInvalidFields(
      coordinator.patch(`/enrolments/${enrolment.id}`, { phone: '+12' }),
      { phone: 'invalid_phone' },
    );
  });

  test('redemption ignores case, spaces and hyphens', async () => {
    const { study, enrolment, participant } = await createInvitedParticipant(
      backend,
    );
    const pastedCode = enrolment.code.replace(/(.{4})(.{4})/, ' $1-$2 ');

    expect(
      await readBody(redeemCode(participant, pastedCode.toLowerCase())),
    ).toEqual({
      id: enrolment.id,
      studyId: study.id,
      participantNumber: 'P-001',
      status: 'active',
      withdrawnAt: null,
      study,
    });
  });

  test('a repeated redemption succeeds and leaves one enrolment', async () => {
    const { enrolment, participant } = await createEnrolledParticipant(backend);

    const redeemed = await readBody(redeemCode(participant, enrolment.code));

    expect((await readBody(participant.get('/me'))).enrolments).toEqual([
      redeemed,
    ]);
  });

  test('a second code for the same study is refused', async () => {
    const scenario = await createEnrolledParticipant(backend);
    const { code } = await readBody(
      postEnrolment(scenario, { participantNumber: 'P-002' }),
    );

    await expectRefusal(
      redeemCode(scenario.participant, code),
      409,
      'already_enrolled',
    );
  });

  test('reissuing voids the old code', async () => {
    const { coordinator, enrolment, participant } =
      await createInvitedParticipant(backend);

    await readBody(coordinator.post(`/enrolments/${enrolment.id}/reissue`, {}));

    await expectRefusal(
      redeemCode(participant, enrolment.code),
      404,
      'not_found',
    );
  });

  test('an active enrolment cannot be reissued', async () => {
    const { coordinator, enrolment } = await createEnrolledParticipant(backend);

    await expectRefusal(
      coordinator.post(`/enrolments/${enrolment.id}/reissue`, {}),
      409,
      'enrolment_not_invited',
    );
  });

  test('an active enrolment has the name and next visit but no code', async () => {
    const { coordinator, enrolment, visit } = await createBookedVisit(backend);

    expect(
      await readBody(coordinator.get(`/enrolments/${enrolment.id}`)),
    ).toMatchObject({
      displayName: 'Maria Lopez',
      code: null,
      nextVisitAt: visit.startsAt,
    });
  });

  test.each([
    [{}, ['P-001', 'P-002']],
    [{ status: 'invited' }, ['P-002']],
    [{ search: 'lopez' }, ['P-001']],
    [{ search: '002' }, ['P-002']],
  ])('the list filtered by %j has %j', async (filter, expected) => {
    const scenario = await createEnrolledParticipant(backend);
    await postEnrolment(scenario, { participantNumber: 'P-002' });
    const params = { studyId: scenario.study.id, ...filter };

    const items = await readItems(
      scenario.coordinator.get('/enrolments', { params }),
    );

    expect(items.map(item => item.participantNumber)).toEqual(expected);
  });

  test('withdrawal cancels future visits and hides them from the participant', async () => {
    const { coordinator, participant, enrolment, visitPath } =
      await createBookedVisit(backend);

    await coordinator.post(`/enrolments/${enrolment.id}/withdraw`, {
      reason: 'Moved away',
    });

    expect((await coordinator.get(visitPath)).data.status).toBe('cancelled');
    expect(await readItems(participant.get('/visits'))).toEqual([]);
  });
});
