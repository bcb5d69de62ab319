import { describeContract } from '../support/contract/backends';
import {
  createBookedVisit,
  getInstantInDays,
  readBody,
} from '../support/contract/scenarios';

const listUnread = participant =>
  readBody(participant.get('/notifications', { params: { unread: true } }));

describeContract(backend => {
  test('a booking produces one unread new_appointment', async () => {
    const { study, participant, visit } = await createBookedVisit(backend);

    expect(await listUnread(participant)).toEqual({
      nextCursor: null,
      unreadCount: 1,
      items: [
        {
          id: expect.any(String),
          kind: 'new_appointment',
          title: expect.any(String),
          body: expect.any(String),
          studyId: study.id,
          visitId: visit.id,
          documentId: null,
          createdAt: expect.any(String),
          readAt: null,
          details: {
            event: 'created',
            studyName: study.name,
            studyTimezone: study.timezone,
            visitTitle: 'Week 4',
            startsAt: visit.startsAt,
            previousStartsAt: null,
            durationMin: 60,
            location: 'Room 204',
            changedFields: null,
            instructionTexts: ['Fast'],
            removedInstructionTexts: null,
            note: null,
            documentTitle: null,
          },
        },
      ],
    });
  });

  test('a move names the previous start', async () => {
    const { visit, patchVisit, listNotifications } = await createBookedVisit(
      backend,
    );

    const moved = await readBody(patchVisit({ startsAt: getInstantInDays(8) }));

    expect((await listNotifications())[0].details).toMatchObject({
      event: 'moved',
      startsAt: moved.startsAt,
      previousStartsAt: visit.startsAt,
    });
  });

  test.each([
    [{ status: 'cancelled' }, 'appointment_change', { event: 'cancelled' }],
    [
      { location: 'Room 9' },
      'appointment_change',
      { event: 'updated', changedFields: ['location'] },
    ],
    [
      { instructions: [{ text: 'Bring pills', remindOffsetMin: 60 }] },
      'instruction',
      {
        event: 'instructions_changed',
        instructionTexts: ['Bring pills'],
        removedInstructionTexts: ['Fast'],
      },
    ],
  ])('the update %j produces one %s', async (changes, kind, details) => {
    const { patchVisit, listNotifications } = await createBookedVisit(backend);

    await patchVisit(changes);

    expect(await listNotifications()).toMatchObject([
      { kind, details },
      { kind: 'new_appointment' },
    ]);
  });

  test('scheduling a cancelled visit reinstates it', async () => {
    const { patchVisit, listNotifications } = await createBookedVisit(backend);
    await patchVisit({ status: 'cancelled' });

    await patchVisit({ version: 2, status: 'scheduled' });

    expect((await listNotifications())[0].details.event).toBe('reinstated');
  });

  test('reading one notification leaves the other unread', async () => {
    const { participant, patchVisit, listNotifications } =
      await createBookedVisit(backend);
    await patchVisit({ title: 'Week 5' });
    const [newer, older] = await listNotifications();

    await participant.post(`/notifications/${newer.id}/read`);

    expect(await listUnread(participant)).toMatchObject({
      items: [older],
      unreadCount: 1,
    });
  });

  test('read-all leaves nothing unread', async () => {
    const { participant } = await createBookedVisit(backend);

    await participant.post('/notifications/read-all');

    expect((await listUnread(participant)).unreadCount).toBe(0);
  });
});
