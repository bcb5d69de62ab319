import { describeContract } from '../support/contract/backends';
import {
  PASSWORD,
  createEmail,
  createEnrolledParticipant,
  createStudy,
  expectInvalidFields,
  expectRefusal,
  readBody,
} from '../support/contract/scenarios';

const NEW_PASSWORD = 'a different passphrase';

describeContract(backend => {
  const postRegistration = fields =>
    backend.createClient().post('/auth/register', {
      email: createEmail(),
      password: PASSWORD,
      displayName: 'Maria Lopez',
      ...fields,
    });
  const signIn = (email, password = PASSWORD) =>
    backend.createClient().post('/auth/sign-in', { email, password });
  const createParticipant = () =>
    backend.createAccount({ role: 'participant' });
  const openSecondSession = async account =>
    backend.createClient((await readBody(signIn(account.email))).accessToken);

  test('registration returns a token and a participant with default settings', async () => {
    const email = createEmail();

    const response = await postRegistration({
      email: ` ${email.toUpperCase()} `,
    });

    expect(response.status).toBe(201);
    expect(response.data).toEqual({
      accessToken: expect.any(String),
      user: {
        id: expect.any(String),
        email,
        role: 'participant',
        displayName: 'Maria Lopez',
        language: 'en',
        pushEnabled: false,
        pushToken: null,
        showNotificationDetails: false,
        channels: { push: true, sms: true, mail: true },
        enrolments: [],
      },
    });
  });

  test('registration names each invalid field', () =>
    expectInvalidFields(
      postRegistration({ email: 'maria', password: 'short', displayName: ' ' }),
      {
        email: 'invalid_email',
        password: 'too_short',
        displayName: 'required',
      },
    ));

  test('registration refuses an address in use', async () => {
    const { email } = await createParticipant();

    await expectRefusal(postRegistration({ email }), 409, 'email_taken');
  });

  test('sign-in refuses a wrong password', async () => {
    const { email } = await createParticipant();

    await expectRefusal(
      signIn(email, NEW_PASSWORD),
      401,
      'invalid_credentials',
    );
  });

  test('sign-out revokes the session', async () => {
    const account = await createParticipant();

    await readBody(account.post('/auth/sign-out'));

    await expectRefusal(account.get('/me'), 401, 'unauthorized');
  });

  test('sign-out clears pushToken and keeps pushEnabled', async () => {
    const account = await createParticipant();
    await account.patch('/me', { pushEnabled: true, pushToken: 'device-1' });

    await account.post('/auth/sign-out');

    expect((await readBody(signIn(account.email))).user).toMatchObject({
      pushEnabled: true,
      pushToken: null,
    });
  });

  test('PATCH /me changes only the given fields', async () => {
    const account = await createParticipant();
    const before = await readBody(account.get('/me'));

    const after = await readBody(account.patch('/me', { language: 'es' }));

    expect(after).toEqual({ ...before, language: 'es' });
  });

  test('a mailed reset code replaces the password and revokes sessions', async () => {
    const account = await createParticipant();
    const { email } = account;
    const client = backend.createClient();
    await readBody(client.post('/auth/password-reset', { email }));
    const code = await backend.readMailedCode(email);

    const { user } = await readBody(
      client.post('/auth/password-reset/confirm', {
        email,
        code,
        password: NEW_PASSWORD,
      }),
    );

    expect(user.id).toBe(account.id);
    expect((await account.get('/me')).status).toBe(401);
    expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
  });

  test('a wrong reset code is a field error', () =>
    expectInvalidFields(
      backend.createClient().post('/auth/password-reset/confirm', {
        email: createEmail(),
        code: 'ABCD2345',
        password: NEW_PASSWORD,
      }),
      { code: 'invalid_code' },
    ));

  test.each([
    ['/me/password', { currentPassword: PASSWORD, newPassword: NEW_PASSWORD }],
    ['/me/sessions/revoke-others', undefined],
  ])('POST %s revokes only the other sessions', async (path, body) => {
    const account = await createParticipant();
    const otherSession = await openSecondSession(account);

    expect((await account.post(path, body)).status).toBe(204);

    expect((await account.get('/me')).status).toBe(200);
    expect((await otherSession.get('/me')).status).toBe(401);
  });

  test.each(['/me/verify-password', '/me/delete'])(
    'POST %s refuses a wrong password',
    async path => {
      const account = await createParticipant();

      await expectRefusal(
        account.post(path, { password: NEW_PASSWORD }),
        403,
        'wrong_password',
      );
    },
  );

  test('deleting an account leaves its enrolment under the participant number', async () => {
    const { coordinator, participant, enrolment } =
      await createEnrolledParticipant(backend);

    await readBody(participant.post('/me/delete', { password: PASSWORD }));

    expect(
      await readBody(coordinator.get(`/enrolments/${enrolment.id}`)),
    ).toMatchObject({
      participantNumber: 'P-001',
      participantId: null,
      displayName: null,
      phone: null,
      status: 'withdrawn',
    });
  });

  test('the last coordinator of a study cannot delete their account', async () => {
    const { coordinator } = await createStudy(backend);

    await expectRefusal(
      coordinator.post('/me/delete', { password: PASSWORD }),
      409,
      'last_coordinator',
    );
  });
});
