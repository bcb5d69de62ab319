import { describeContract } from '../support/contract/backends';
import { createBookedVisit, readItems } from '../support/contract/scenarios';

const listEvents = ({ coordinator, study }, filter) =>
  readItems(
    coordinator.get('/audit-events', {
      params: { studyId: study.id, ...filter },
    }),
  );

describeContract(backend => {
  test('an update records the actor, the changed values and the reason', async () => {
    const scenario = await createBookedVisit(backend);
    await scenario.patchVisit({ location: 'Room 9', reason: 'Renovation' });

    const [event] = await listEvents(scenario, { visitId: scenario.visit.id });

    expect(event).toEqual({
      id: expect.anything(),
      createdAt: expect.any(String),
      actorName: 'Dana Whitfield',
      actorRole: 'coordinator',
      visitTitle: scenario.visit.title,
      entityType: 'visit',
      entityId: scenario.visit.id,
      action: 'update',
      participantNumber: 'P-001',
      oldValues: { location: 'Room 204' },
      newValues: { location: 'Room 9' },
      reason: 'Renovation',
    });
  });

  test('the history of an enrolment includes its visits, newest first', async () => {
    const scenario = await createBookedVisit(backend);

    expect(
      await listEvents(scenario, { enrolmentId: scenario.enrolment.id }),
    ).toMatchObject([
      { entityType: 'visit', action: 'create' },
      { entityType: 'enrolment', action: 'redeem', actorName: 'P-001' },
      { entityType: 'enrolment', action: 'create' },
    ]);
  });

  test('the export is CSV with a header and one line for each event', async () => {
    const scenario = await createBookedVisit(backend);
    const events = await listEvents(scenario);

    const { headers, data } = await scenario.coordinator.get(
      `/studies/${scenario.study.id}/audit-events/export`,
    );

    expect(headers['content-type']).toMatch(/^text\/csv/);
    expect(data.trim().split('\r\n')).toHaveLength(events.length + 1);
  });
});
