const { PROTOCOL_TEMPLATES } = require('../support/data/protocol');
const { test, expect } = require('../support/e2e');
const { readMailedCode } = require('../support/e2e/account');
const {
  chooseMenuAction,
  clickButton,
  getButton,
  getText,
  goBack,
  submitForm,
} = require('../support/e2e/controls');
const {
  addParticipant,
  enterStart,
  openStudy,
  saveVisit,
} = require('../support/e2e/coordinatorPages');
const { getProtocolDate, proposeSchedule } = require('../support/e2e/protocol');

const addTemplate = async (
  page,
  { title, dayOffset, windowAfterDays, location },
) => {
  await clickButton(page, 'Add protocol visit');
  await page
    .getByRole('radio', {
      name: dayOffset < 0 ? 'Before baseline' : 'On or after baseline',
    })
    .click();
  await submitForm(
    page,
    {
      Title: title,
      'Days from baseline': String(Math.abs(dayOffset)),
      'Days early allowed': String(windowAfterDays),
      'Days late allowed': String(windowAfterDays),
      Location: location,
    },
    'Save',
  );
};

test('a study week: schedule, enrol, book 12 visits, move one on request, and read its history', async ({
  factories,
  openPhone,
}) => {
  const coordinator = await factories.createCoordinator({
    displayName: 'Dana Whitfield',
  });
  const colleague = await factories.createCoordinator({
    displayName: 'Sam Reed',
  });
  const participant = await factories.createParticipant({
    displayName: 'Mira Okafor',
  });
  await factories.createStudy(coordinator);
  const page = await openPhone({ user: coordinator });
  const participantPage = await openPhone({ user: participant });
  await openStudy(page);

  await test.step('invite a colleague', async () => {
    await chooseMenuAction(page, 'Team');
    await clickButton(page, 'Invite a colleague');
    await submitForm(page, { Email: colleague.email }, 'Send invitation');
    const code = await readMailedCode(factories, colleague.email);
    await colleague.api.post('/invitations/redeem', { code });
    await expect(getText(page, 'Sam Reed')).toBeVisible();
    await goBack(page);
  });

  await test.step('define the schedule', async () => {
    await chooseMenuAction(page, 'Protocol schedule');
    for (const template of PROTOCOL_TEMPLATES) {
      await addTemplate(page, template);
    }
    await getButton(page, 'Add protocol visit').waitFor();
    await goBack(page);
  });

  await test.step('enrol and book', async () => {
    const code = await addParticipant(page, { participantNumber: 'H2-021' });
    await submitForm(participantPage, { 'Enrolment code': code }, 'Join study');
    await proposeSchedule(page, getProtocolDate());
    await clickButton(page, 'Book 12 visits');
    await expect(
      participantPage.getByRole('tab', { name: 'Notifications, 12 unread' }),
    ).toBeVisible();
  });

  await test.step('the participant asks to move a visit', async () => {
    await clickButton(participantPage, /Week 2(?!\d)/);
    await clickButton(participantPage, 'Ask to move');
    await submitForm(
      participantPage,
      { 'Which days and times suit you?': 'Thursday afternoon' },
      'Send request',
    );
  });

  const colleaguePage = await openPhone({ user: colleague });
  await test.step('the colleague moves it', async () => {
    await openStudy(colleaguePage);
    await clickButton(colleaguePage, /^Mira Okafor asked to move/);
    await expect(getText(colleaguePage, 'Thursday afternoon')).toBeVisible();
    await clickButton(colleaguePage, 'Choose a new time');
    await enterStart(colleaguePage, {
      date: getProtocolDate(15),
      time: '14:00',
    });
    await saveVisit(colleaguePage);
    await expect(getText(colleaguePage, 'Needs your attention')).toBeHidden();
  });

  await test.step('the participant confirms', async () => {
    await expect(getText(participantPage, 'Ends at 15:00')).toBeVisible();
    await clickButton(participantPage, "I'll be there");
    await expect(
      getText(participantPage, 'You said you will be there'),
    ).toBeVisible();
  });

  await clickButton(page, /Week 2(?!\d)/);
  await chooseMenuAction(page, 'History');
  await expect(
    getText(page, /^(Dana Whitfield|Sam Reed|Participant H2-021) · /),
  ).toHaveText([
    /^Participant H2-021/,
    /^Sam Reed/,
    /^Participant H2-021/,
    /^Dana Whitfield/,
  ]);
  await expect(
    getText(page, /^Start: from Wed .* 09:00 to Thu .* 14:00$/),
  ).toBeVisible();
});
