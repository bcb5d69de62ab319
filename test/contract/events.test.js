import { describeContract } from '../support/contract/backends';
import { createBookedVisit } from '../support/contract/scenarios';

describeContract(backend => {
  const waitForMessage = socket =>
    new Promise(resolve => {
      socket.onmessage = ({ data }) => resolve(JSON.parse(data));
    });
  const waitForCloseCode = socket =>
    new Promise(resolve => {
      socket.onclose = ({ code }) => resolve(code);
    });
  const openSocket = token => {
    const socket = backend.openSocket();
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    return socket;
  };
  const openReadySocket = async account => {
    const socket = openSocket(account.accessToken);
    expect(await waitForMessage(socket)).toEqual({ type: 'ready' });
    return socket;
  };

  test.each([
    ['participant', ['visits', 'notifications']],
    ['coordinator', ['visits', 'actionItems', 'auditEvents']],
  ])('a visit update invalidates for the %s: %j', async (role, resources) => {
    const scenario = await createBookedVisit(backend);
    const socket = await openReadySocket(scenario[role]);
    const message = waitForMessage(socket);

    await scenario.patchVisit({ title: 'Week 5' });

    expect(await message).toEqual({
      type: 'invalidate',
      resources: expect.arrayContaining(resources),
    });
    socket.close();
  });

  test('an invalid token closes the socket with 4401', async () => {
    expect(await waitForCloseCode(openSocket('invalid'))).toBe(4401);
  });

  test('sign-out closes the socket with 4401', async () => {
    const account = await backend.createAccount({ role: 'participant' });
    const closeCode = waitForCloseCode(await openReadySocket(account));

    await account.post('/auth/sign-out');

    expect(await closeCode).toBe(4401);
  });
});
