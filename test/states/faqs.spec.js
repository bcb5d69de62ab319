const { test, expect, captureState, setOffline } = require('../support/e2e');
const { openTab } = require('../support/e2e/controls');
const {
  createFaqs,
  openFaqAdmin,
  startReordering,
} = require('../support/e2e/faqs');

const FAQ_ROWS = [
  [
    'Your visits',
    'What if I cannot make a visit?',
    'Tell your study team as early as you can. Most visits can move by a few days.',
  ],
  [
    'Your visits',
    'Can I bring someone with me?',
    'Yes, one companion is welcome.',
  ],
  ['Your visits', 'Are travel costs paid back?', 'Yes. Keep your receipts.'],
  ['Taking part', 'Can I leave the study?', 'Yes, at any time.'],
  ['Taking part', 'Who can read my diary?', 'Only you.'],
];

test('FAQs', async ({ factories, openPhone }) => {
  const { coordinator, study, participant } =
    await factories.createStudyWithParticipant();
  await createFaqs(coordinator, study, FAQ_ROWS);
  const page = await openPhone({ user: participant });
  await openTab(page, 'FAQs');
  await page.getByRole('button', { name: FAQ_ROWS[0][1] }).click();
  await captureState(page, 'faqs/content');

  await setOffline(page, true);
  await page.getByLabel('Search questions').fill('insurance');
  await expect(page.getByText('No matching questions')).toBeVisible();
  await captureState(page, 'faqs/no-results-offline');
});

test('FAQ Admin', async ({ factories, openPhone }) => {
  const coordinator = await factories.createCoordinator();
  const study = await factories.createStudy(coordinator);
  await createFaqs(
    coordinator,
    await factories.createStudy(coordinator, { name: 'Sleep study' }),
    FAQ_ROWS,
  );
  const page = await openPhone({ user: coordinator });
  await openFaqAdmin(page, study);
  await expect(page.getByText('No questions yet')).toBeVisible();
  await captureState(page, 'faq-admin/empty');

  await page.getByRole('button', { name: 'Copy from another study' }).click();
  await expect(page.getByRole('dialog').getByText('Sleep study')).toBeVisible();
  await captureState(page, 'faq-admin/copy');
  await page.getByRole('dialog').getByText('Sleep study').click();
  await expect(page.getByText('Taking part')).toBeVisible();
  await captureState(page, 'faq-admin/content');

  await startReordering(page);
  await captureState(page, 'faq-admin/reorder');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: FAQ_ROWS[0][1] }).click();
  await page.getByRole('textbox', { name: 'Question' }).clear();
  await page.getByRole('button', { name: 'Save' }).click();
  await captureState(page, 'faq-admin/editor-error');
});
