const { test, expect } = require('../support/e2e');
const {
  getButton,
  getText,
  readMailedCode,
  submitForm,
} = require('../support/e2e/account');
const {
  addParticipant,
  chooseMenuAction,
  enterStart,
  openStudy,
  saveVisit,
} = require('../support/e2e/coordinatorPages');
const { getProtocolDate, proposeSchedule } = require('../support/e2e/protocol');
const { PROTOCOL_TEMPLATES } = require('../support/protocol');

const addTemplate = async (
  page,
  { title, dayOffset, windowAfterDays, location },
) => {
  await getButton(page, 'Add protocol visit').click();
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
    await getButton(page, 'Invite a colleague').click();
    await submitForm(page, { Email: colleague.email }, 'Send invitation');
    const code = await readMailedCode(factories, colleague.email);
    await colleague.api.post('/invitations/redeem', { code });
    await expect(getText(page, 'Sam Reed')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('define the schedule', async () => {
    await chooseMenuAction(page, 'Protocol schedule');
    for (const template of PROTOCOL_TEMPLATES) {
      await addTemplate(page, template);
    }
    await getButton(page, 'Add protocol visit').waitFor();
    await getButton(page, 'Back').click();
  });

  await test.step('enrol and book', async () => {
    const code = await addParticipant(page, { participantNumber: 'H2-021' });
    await submitForm(participantPage, { 'Enrolment code': code }, 'Join study');
    await proposeSchedule(page, getProtocolDate());
    await getButton(page, 'Book 12 visits').click();
    await expect(
      participantPage.getByRole('tab', { name: 'Notifications, 12 unread' }),
    ).toBeVisible();
  });

  await test.step('the participant asks to move a visit', async () => {
    await getButton(participantPage, /Week 2(?!\d)/).click();
    await getButton(participantPage, 'Ask to move').click();
    await submitForm(
      participantPage,
      { 'Which days and times suit you?': 'Thursday afternoon' },
      'Send request',
    );
  });

  const colleaguePage = await openPhone({ user: colleague });
  await test.step('the colleague moves it', async () => {
    await openStudy(colleaguePage);
    await getButton(colleaguePage, /^Mira Okafor asked to move/).click();
    await expect(getText(colleaguePage, 'Thursday afternoon')).toBeVisible();
    await getButton(colleaguePage, 'Choose a new time').click();
    await enterStart(colleaguePage, {
      date: getProtocolDate(15),
      time: '14:00',
    });
    await saveVisit(colleaguePage);
    await expect(getText(colleaguePage, 'Needs your attention')).toBeHidden();
  });

  await test.step('the participant confirms', async () => {
    await expect(getText(participantPage, 'Ends at 15:00')).toBeVisible();
    await getButton(participantPage, "I'll be there").click();
    await expect(
      getText(participantPage, 'You said you will be there'),
    ).toBeVisible();
  });

  await getButton(page, /Week 2(?!\d)/).click();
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
