import { v4 as createUuid } from 'uuid';

import { describeContract } from '../support/contract/backends';
import {
  PASSWORD,
  createEmail,
  createStudy,
  expectInvalidFields,
  expectRefusal,
  readBody,
} from '../support/contract/scenarios';

describeContract(backend => {
  const createTeam = async () => {
    const { coordinator, study } = await createStudy(backend);
    const studyPath = `/studies/${study.id}`;
    return {
      coordinator,
      study,
      studyPath,
      inviteEmail: email =>
        coordinator.post(`${studyPath}/invitations`, {
          id: createUuid(),
          email,
        }),
      getTeam: () => readBody(coordinator.get(`${studyPath}/team`)),
    };
  };

  const addColleague = async ({ inviteEmail }) => {
    const colleague = await backend.createAccount({ role: 'coordinator' });
    await inviteEmail(colleague.email);
    const code = await backend.readMailedCode(colleague.email);
    const response = await colleague.post('/invitations/redeem', { code });
    return { colleague, response };
  };

  test('the team lists members and pending invitations', async () => {
    const { coordinator, inviteEmail, getTeam } = await createTeam();
    const email = createEmail();

    const invitation = await readBody(inviteEmail(email));

    expect(await getTeam()).toEqual({
      members: [
        {
          id: coordinator.id,
          displayName: 'Dana Whitfield',
          email: coordinator.email,
        },
      ],
      invitations: [
        { id: invitation.id, email, expiresAt: expect.any(String) },
      ],
    });
  });

  test('a mailed code registers a coordinator of the study', async () => {
    const { inviteEmail, getTeam } = await createTeam();
    const email = createEmail();
    await inviteEmail(email);

    const response = await backend
      .createClient()
      .post('/invitations/register', {
        email,
        code: await backend.readMailedCode(email),
        password: PASSWORD,
        displayName: 'Sam Okafor',
      });

    expect(response).toMatchObject({
      status: 201,
      data: { user: { email, role: 'coordinator' } },
    });
    expect(await getTeam()).toMatchObject({
      members: [{ displayName: 'Dana Whitfield' }, { email }],
      invitations: [],
    });
  });

  test('an existing coordinator redeems a code and receives the study', async () => {
    const team = await createTeam();

    const { response } = await addColleague(team);

    expect(response).toMatchObject({ status: 200, data: team.study });
  });

  test('a wrong code is a field error', async () => {
    const { coordinator } = await createTeam();

    await expectInvalidFields(
      coordinator.post('/invitations/redeem', { code: 'ABCD2345' }),
      { code: 'invalid_code' },
    );
  });

  test('a member cannot be invited', async () => {
    const { coordinator, inviteEmail } = await createTeam();

    await expectRefusal(inviteEmail(coordinator.email), 409, 'already_member');
  });

  test('a participant cannot be invited', async () => {
    const { inviteEmail } = await createTeam();
    const { email } = await backend.createAccount({ role: 'participant' });

    await expectRefusal(inviteEmail(email), 409, 'participant_account');
  });

  test('a deleted invitation leaves the team list', async () => {
    const { coordinator, studyPath, inviteEmail, getTeam } = await createTeam();
    const { id } = await readBody(inviteEmail(createEmail()));

    await readBody(coordinator.delete(`${studyPath}/invitations/${id}`));

    expect((await getTeam()).invitations).toEqual([]);
  });

  test('a removed member loses access to the study', async () => {
    const team = await createTeam();
    const { colleague } = await addColleague(team);

    await team.coordinator.delete(`${team.studyPath}/members/${colleague.id}`);

    await expectRefusal(colleague.get(team.studyPath), 404, 'not_found');
  });

  test('the last member cannot be removed', async () => {
    const { coordinator, studyPath } = await createTeam();

    await expectRefusal(
      coordinator.delete(`${studyPath}/members/${coordinator.id}`),
      409,
      'last_coordinator',
    );
  });
});
