import { screen, waitFor } from '@testing-library/react-native';

import {
  chooseMenuAction,
  fillField,
  pressButton,
  pressControl,
  submitForm,
} from '../support/app/controls';
import { renderStudy } from '../support/app/coordinator';
import { createStudyWithTeam } from '../support/app/scenarios';

let scenario;

beforeEach(() => {
  scenario = createStudyWithTeam();
});

const renderParticipants = async () => {
  const app = await renderStudy(scenario);
  await pressControl('tab', 'Participants');
  return app;
};

const renderParticipant = async name => {
  const app = await renderParticipants();
  await pressButton(new RegExp(`^${name}, `));
  return app;
};

const renderAddParticipant = async () => {
  await renderParticipants();
  await pressButton('Add participant');
};

describe('Participants', () => {
  test('says what comes next for each status', async () => {
    scenario.api.addVisit({ startsAt: '2027-03-22T14:00:00Z' });
    scenario.api.addEnrolment({ codeExpiresAt: '2027-03-20T14:00:00Z' });
    scenario.api.addEnrolment({
      status: 'withdrawn',
      withdrawnAt: '2027-02-02T14:00:00Z',
    });

    await renderParticipants();

    expect(
      await screen.findByText('P-001 · next visit 22 March'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Code expires in 12 days')).toBeOnTheScreen();
    expect(screen.getByText('left 2 February')).toBeOnTheScreen();
  });

  test('searches by name', async () => {
    scenario.api.addEnrolment();
    await renderParticipants();
    await screen.findByText('P-002');

    await fillField('Search by name or study number', ' lopez ');

    await waitFor(() =>
      expect(screen.queryByText('P-002')).not.toBeOnTheScreen(),
    );
    expect(screen.getByText('Maria Lopez')).toBeOnTheScreen();
  });

  test('filters by status', async () => {
    scenario.api.addEnrolment();
    await renderParticipants();
    await screen.findByText('Maria Lopez');

    await pressControl('radio', 'Invited');

    await waitFor(() =>
      expect(screen.queryByText('Maria Lopez')).not.toBeOnTheScreen(),
    );
    expect(screen.getByText('P-002')).toBeOnTheScreen();
  });
});

describe('Add participant', () => {
  test('texts the code and shows the state of the text', async () => {
    await renderAddParticipant();
    await pressControl('switch', 'Text the code');

    await submitForm(
      {
        'Study number': 'P-002',
        'Mobile number (optional)': '+1 (212) 555-0188',
      },
      'Create code',
    );

    expect(await screen.findByText(/is waiting to be sent/)).toBeOnTheScreen();
    expect(screen.getByText('+1 212 555 0188')).toBeOnTheScreen();
  });

  test('needs a phone number to text the code', async () => {
    await renderAddParticipant();
    await pressControl('switch', 'Text the code');

    await submitForm({ 'Study number': 'P-002' }, 'Create code');

    expect(
      await screen.findByText('Enter a number to text the code to.'),
    ).toBeOnTheScreen();
  });

  test('says so when the server cannot send texts', async () => {
    scenario.api.setChannels({ sms: false });

    await renderAddParticipant();

    expect(await screen.findByText(/^Texting is not set up/)).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  test('refuses a study number that is taken', async () => {
    await renderAddParticipant();

    await submitForm({ 'Study number': 'P-001' }, 'Create code');

    expect(
      await screen.findByText(/^Another participant in this study/),
    ).toBeOnTheScreen();
  });
});

describe("an invited participant's page", () => {
  let invitation;

  beforeEach(() => {
    invitation = scenario.api.addEnrolment({ code: 'K7RM4XQ9' });
  });

  test('copies the code', async () => {
    const { platform } = await renderParticipant('P-002');

    await pressButton('Copy');

    expect(platform.clipboard.getContent()).toBe('K7RM4XQ9');
  });

  test('shares the code without naming the study', async () => {
    const { platform } = await renderParticipant('P-002');

    await pressButton('Share');

    const [{ text }] = platform.share.getShares();
    expect(text).toContain('K7RM4XQ9');
    expect(text).not.toContain('Harbor');
  });

  test('hides an expired code', async () => {
    invitation.codeExpiresAt = '2027-03-01T00:00:00Z';

    await renderParticipant('P-002');

    expect(await screen.findByText(/^It stopped working/)).toBeOnTheScreen();
    expect(screen.queryByText('K7RM 4XQ9')).not.toBeOnTheScreen();
  });

  test('shows the new code after a reissue', async () => {
    await renderParticipant('P-002');

    await pressButton('Issue a new code');
    await pressButton('Replace the code');

    await screen.findByText('New code ready');
    expect(screen.queryByText('K7RM 4XQ9')).not.toBeOnTheScreen();
    expect(
      screen.getByText(new RegExp(invitation.code.slice(0, 4) + ' ')),
    ).toBeOnTheScreen();
  });
});

describe("an active participant's page", () => {
  test('calls the participant', async () => {
    scenario.enrolment.phone = '+12125550188';
    const { platform } = await renderParticipant('Maria Lopez');

    await pressButton(/^Call, /);

    expect(platform.links.getOpenedLinks()).toEqual([
      { type: 'url', url: 'tel:+12125550188' },
    ]);
  });

  test('saves a phone number', async () => {
    await renderParticipant('Maria Lopez');
    await pressButton('Add phone number');

    await submitForm({ 'Mobile number': '+1 212 555 0188' }, 'Save');

    expect(await screen.findByText('+1 212 555 0188')).toBeOnTheScreen();
  });

  test('opens the Visit Editor with the participant chosen', async () => {
    await renderParticipant('Maria Lopez');

    await pressButton('New visit');

    expect(await screen.findByText('Maria Lopez · P-001')).toBeOnTheScreen();
  });

  test('withdraws with a reason and shows the future visit as cancelled', async () => {
    scenario.api.addVisit();
    await renderParticipant('Maria Lopez');
    await chooseMenuAction('Withdraw from study');

    await submitForm({ Reason: 'Moved abroad' }, 'Withdraw');

    expect(
      await screen.findByRole('button', {
        name: /^Week 4 check-up, .*Cancelled$/,
      }),
    ).toBeOnTheScreen();
    expect(scenario.api.store.auditEvents).toMatchObject([
      { action: 'withdraw', reason: 'Moved abroad' },
    ]);
  });
});
