const { test, expect } = require('../support/e2e');
const { openTab } = require('../support/e2e/controls');
const {
  createFaqs,
  openFaqAdmin,
  startReordering,
} = require('../support/e2e/faqs');

// Longer than the handle's long-press delay.
const HOLD_MS = 600;

test("a coordinator's new FAQ reaches the participant without a refresh", async ({
  factories,
  openPhone,
}) => {
  const { coordinator, study, participant } =
    await factories.createStudyWithParticipant();
  const participantPage = await openPhone({ user: participant });
  await openTab(participantPage, 'FAQs');
  const page = await openPhone({ user: coordinator });
  await openFaqAdmin(page, study);

  await page.getByRole('button', { name: 'Add question' }).click();
  await page
    .getByRole('textbox', { name: 'Question' })
    .fill('Can I drive home?');
  await page
    .getByRole('textbox', { name: 'Answer' })
    .fill('Yes, <b>unless</b> you feel dizzy.');
  await page.getByRole('button', { name: 'Save' }).click();

  await participantPage
    .getByRole('button', { name: 'Can I drive home?' })
    .click();
  await expect(
    participantPage.getByText('Yes, <b>unless</b> you feel dizzy.'),
  ).toBeVisible();
});

test('dragging a FAQ changes the order that participants get', async ({
  factories,
  openPhone,
}) => {
  const { coordinator, study, participant } =
    await factories.createStudyWithParticipant();
  const [first, , third] = await createFaqs(
    coordinator,
    study,
    ['A?', 'B?', 'C?'].map(question => ['General', question, 'Yes.']),
  );
  const page = await openPhone({ user: coordinator });
  await openFaqAdmin(page, study);
  await page.getByText('C?').waitFor();
  await startReordering(page);
  const target = await page.getByTestId(`dragHandle:${third.id}`).boundingBox();

  await page.getByTestId(`dragHandle:${first.id}`).hover();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
  await page.mouse.move(
    target.x + target.width / 2,
    target.y + target.height / 2,
    { steps: 10 },
  );
  await page.mouse.up();

  await expect
    .poll(async () =>
      (await participant.api.get('/faqs')).items.map(faq => faq.question),
    )
    .toEqual(['B?', 'C?', 'A?']);
});
