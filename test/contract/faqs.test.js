import { v4 as createUuid } from 'uuid';

import { describeContract } from '../support/contract/backends';
import {
  STUDY_FIELDS,
  createEnrolledParticipant,
  expectRefusal,
  readBody,
  readItems,
} from '../support/contract/scenarios';

describeContract(backend => {
  const createFaqs = async () => {
    const scenario = await createEnrolledParticipant(backend);
    const addFaq = (question, studyId = scenario.study.id) =>
      readBody(
        scenario.coordinator.post('/faqs', {
          id: createUuid(),
          studyId,
          category: 'Visits',
          question,
          answer: 'Yes.',
        }),
      );
    return {
      ...scenario,
      addFaq,
      faqs: [await addFaq('Can I park?'), await addFaq('Can I eat?')],
      listQuestions: async () =>
        (await readItems(scenario.participant.get('/faqs'))).map(
          faq => faq.question,
        ),
    };
  };

  test('an update returns the FAQ in full', async () => {
    const { coordinator, study, faqs } = await createFaqs();

    expect(
      await readBody(
        coordinator.patch(`/faqs/${faqs[1].id}`, { answer: 'No.' }),
      ),
    ).toEqual({
      id: faqs[1].id,
      studyId: study.id,
      category: 'Visits',
      question: 'Can I eat?',
      answer: 'No.',
      sortOrder: expect.any(Number),
    });
  });

  test('the participant lists FAQs in the saved order', async () => {
    const { coordinator, study, faqs, listQuestions } = await createFaqs();

    await coordinator.post('/faqs/reorder', {
      studyId: study.id,
      faqIds: [faqs[1].id, faqs[0].id],
    });

    expect(await listQuestions()).toEqual(['Can I eat?', 'Can I park?']);
  });

  test('an order that omits a FAQ is a conflict', async () => {
    const { coordinator, study, faqs } = await createFaqs();

    await expectRefusal(
      coordinator.post('/faqs/reorder', {
        studyId: study.id,
        faqIds: [faqs[0].id],
      }),
      409,
      'version_conflict',
    );
  });

  test('a deleted FAQ leaves the list', async () => {
    const { coordinator, faqs, listQuestions } = await createFaqs();

    await coordinator.delete(`/faqs/${faqs[0].id}`);

    expect(await listQuestions()).toEqual(['Can I eat?']);
  });

  test('a copy skips the questions already present', async () => {
    const { coordinator, study, addFaq } = await createFaqs();
    const studyId = createUuid();
    await coordinator.post('/studies', { id: studyId, ...STUDY_FIELDS });
    await addFaq('Can I park?', studyId);

    const copies = await readItems(
      coordinator.post('/faqs/copy', { studyId, sourceStudyId: study.id }),
    );

    expect(copies).toMatchObject([{ studyId, question: 'Can I eat?' }]);
  });
});
