import { describeContract } from '../support/contract/backends';
import {
  createBookedVisit,
  createEnrolledParticipant,
  expectInvalidFields,
  expectRefusal,
  getInstantInDays,
  postVisit,
  readBody,
  readItems,
} from '../support/contract/scenarios';

describeContract(backend => {
  test('the participant lists a booked visit in full', async () => {
    const { study, enrolment, participant, visit } = await createBookedVisit(
      backend,
    );

    expect(await readBody(participant.get('/visits'))).toEqual({
      nextCursor: null,
      items: [
        {
          id: visit.id,
          studyId: study.id,
          studyName: study.name,
          studyTimezone: study.timezone,
          enrolmentId: enrolment.id,
          participantId: participant.id,
          participantNumber: 'P-001',
          participantName: 'Maria Lopez',
          title: 'Week 4',
          startsAt: visit.startsAt,
          durationMin: 60,
          location: 'Room 204',
          status: 'scheduled',
          directionsDocId: null,
          version: 1,
          updatedAt: expect.any(String),
          instructions: [
            { id: expect.any(String), text: 'Fast', remindOffsetMin: 480 },
          ],
          visitReminderOffsetsMin: [],
          templateId: null,
          windowStart: null,
          windowEnd: null,
          reply: null,
          isSeen: false,
        },
      ],
    });
  });

  test('startsAt is returned in UTC', async () => {
    const { visit } = await createBookedVisit(backend, {
      startsAt: '2090-06-15T09:00:00+02:00',
    });

    expect(visit.startsAt).toBe('2090-06-15T07:00:00Z');
  });

  test('a create names each invalid field, nested ones by path', async () => {
    const request = postVisit(await createEnrolledParticipant(backend), {
      startsAt: '2090-06-15T09:00:00',
      durationMin: 0,
      instructions: [{ text: 'Fast', remindOffsetMin: 20161 }],
    });

    await expectInvalidFields(request, {
      startsAt: 'invalid',
      durationMin: 'out_of_range',
      'instructions.0.remindOffsetMin': 'out_of_range',
    });
  });

  test('a repeated create adds one visit', async () => {
    const scenario = await createBookedVisit(backend);

    const response = await postVisit(scenario, { id: scenario.visit.id });

    expect(response.status).toBe(201);
    expect(await readItems(scenario.participant.get('/visits'))).toEqual([
      scenario.visit,
    ]);
  });

  test('If-None-Match gives 304 until a visit changes', async () => {
    const { participant, patchVisit } = await createBookedVisit(backend);
    const { etag } = (await participant.get('/visits')).headers;
    const revalidateVisits = () =>
      participant.get('/visits', { headers: { 'If-None-Match': etag } });

    expect((await revalidateVisits()).status).toBe(304);
    await patchVisit({ title: 'Week 5' });
    expect((await revalidateVisits()).status).toBe(200);
  });

  test('a coordinator pages through a range in descending order', async () => {
    const scenario = await createEnrolledParticipant(backend);
    const instants = [1, 2, 3, 4, 5].map(getInstantInDays);
    for (const [index, startsAt] of instants.entries()) {
      await postVisit(scenario, { title: `Visit ${index}`, startsAt });
    }
    const range = { from: instants[1], to: instants[4], order: 'desc' };
    const getPage = cursor =>
      readBody(
        scenario.coordinator.get('/visits', {
          params: { studyId: scenario.study.id, ...range, limit: 2, cursor },
        }),
      );

    const firstPage = await getPage();
    const lastPage = await getPage(firstPage.nextCursor);

    expect([firstPage, lastPage]).toMatchObject([
      { items: [{ title: 'Visit 3' }, { title: 'Visit 2' }] },
      { items: [{ title: 'Visit 1' }], nextCursor: null },
    ]);
  });

  test('a changed startsAt sets rescheduled', async () => {
    const { patchVisit } = await createBookedVisit(backend);

    expect(
      await readBody(patchVisit({ startsAt: getInstantInDays(8) })),
    ).toMatchObject({ status: 'rescheduled', version: 2 });
  });

  test('an update that changes nothing keeps the version', async () => {
    const { visit, patchVisit } = await createBookedVisit(backend);
    const { title, startsAt, instructions } = visit;

    expect(
      await readBody(patchVisit({ title, startsAt, instructions })),
    ).toEqual(visit);
  });

  test('a stale version is a conflict', async () => {
    const { patchVisit } = await createBookedVisit(backend);
    await patchVisit({ title: 'Week 5' });

    await expectRefusal(
      patchVisit({ title: 'Week 6' }),
      409,
      'version_conflict',
    );
  });

  test('a future visit cannot be completed', async () => {
    const { patchVisit } = await createBookedVisit(backend);

    await expectRefusal(
      patchVisit({ status: 'completed' }),
      409,
      'visit_not_started',
    );
  });

  test('the visit of another participant is not found', async () => {
    const { visitPath } = await createBookedVisit(backend);
    const { participant } = await createEnrolledParticipant(backend);

    await expectRefusal(participant.get(visitPath), 404, 'not_found');
  });
});
