import { v4 as createUuid } from 'uuid';

import { describeContract } from '../support/contract/backends';
import {
  createEnrolledParticipant,
  expectInvalidFields,
  readBody,
  readItems,
} from '../support/contract/scenarios';

// Day 14 from this Saturday is also a Saturday.
const BASELINE_DATE = '2030-06-01';
const TEMPLATE_FIELDS = {
  title: 'Week 2',
  dayOffset: 14,
  windowBeforeDays: 3,
  windowAfterDays: 3,
  startTime: '09:00',
  durationMin: 45,
  location: 'Room 204',
  instructions: [{ text: 'Fast', remindOffsetMin: 480 }],
};
const WINDOW = { windowStart: '2030-06-12', windowEnd: '2030-06-18' };

describeContract(backend => {
  const createProtocol = async () => {
    const scenario = await createEnrolledParticipant(backend);
    const { coordinator, study, enrolment } = scenario;
    const template = await readBody(
      coordinator.post('/visit-templates', {
        id: createUuid(),
        studyId: study.id,
        ...TEMPLATE_FIELDS,
      }),
    );
    const visitId = createUuid();
    return {
      ...scenario,
      template,
      listTemplates: () =>
        readItems(coordinator.get(`/visit-templates?studyId=${study.id}`)),
      bookSchedule: (startsAt = '2030-06-14T13:00:00Z') =>
        coordinator.post(`/enrolments/${enrolment.id}/schedule`, {
          baselineDate: BASELINE_DATE,
          visits: [{ id: visitId, templateId: template.id, startsAt }],
        }),
    };
  };

  test('an updated template is listed in full', async () => {
    const { coordinator, study, template, listTemplates } =
      await createProtocol();

    await coordinator.patch(`/visit-templates/${template.id}`, {
      startTime: '10:30',
    });

    expect(await listTemplates()).toEqual([
      {
        ...TEMPLATE_FIELDS,
        id: template.id,
        studyId: study.id,
        directionsDocId: null,
        startTime: '10:30',
      },
    ]);
  });

  test('a deleted template leaves the list', async () => {
    const { coordinator, template, listTemplates } = await createProtocol();

    await coordinator.delete(`/visit-templates/${template.id}`);

    expect(await listTemplates()).toEqual([]);
  });

  test('the proposal moves a Saturday to the Friday before', async () => {
    const { coordinator, enrolment, template } = await createProtocol();

    const items = await readItems(
      coordinator.get(`/enrolments/${enrolment.id}/schedule-proposal`, {
        params: { baselineDate: BASELINE_DATE },
      }),
    );

    expect(items).toEqual([
      {
        templateId: template.id,
        title: 'Week 2',
        date: '2030-06-14',
        startTime: '09:00',
        startsAt: '2030-06-14T13:00:00Z',
        durationMin: 45,
        location: 'Room 204',
        ...WINDOW,
        isMovedFromWeekend: true,
        isWeekend: false,
        isPast: Date.now() > Date.parse('2030-06-14T13:00:00Z'),
        isAlreadyBooked: false,
      },
    ]);
  });

  test('a repeated booking adds one visit with the window of its template', async () => {
    const { participant, template, bookSchedule } = await createProtocol();

    await bookSchedule();
    const response = await bookSchedule();

    expect(response.status).toBe(201);
    expect(await readItems(participant.get('/visits'))).toMatchObject([
      {
        templateId: template.id,
        title: 'Week 2',
        instructions: TEMPLATE_FIELDS.instructions,
        ...WINDOW,
      },
    ]);
  });

  test('a booking outside the window needs a reason', async () => {
    const { bookSchedule } = await createProtocol();

    await expectInvalidFields(bookSchedule('2030-06-19T13:00:00Z'), {
      'visits.0.reason': 'reason_required',
    });
  });

  test('a move outside the window needs a reason', async () => {
    const { coordinator, bookSchedule } = await createProtocol();
    const [visit] = await readItems(bookSchedule());

    await expectInvalidFields(
      coordinator.patch(`/visits/${visit.id}`, {
        version: 1,
        startsAt: '2030-06-19T13:00:00Z',
      }),
      { reason: 'reason_required' },
    );
  });
});
