import axios from 'axios';

import { createFakeApi } from '../../../dev/fakeApi';

const createScenario = () => {
  const api = createFakeApi();
  const coordinator = api.addUser({ role: 'coordinator' });
  const participant = api.addUser();
  api.addEnrolment({ participantId: participant.id });
  const visit = api.addVisit();
  const token = api.createAccessToken(participant);
  const http = axios.create({
    baseURL: api.server.baseUrl,
    adapter: api.server.httpAdapter,
    headers: { Authorization: `Bearer ${token}` },
  });
  return { api, coordinator, participant, visit, token, http };
};

const connectSocket = (api, token) =>
  new Promise(resolve => {
    const socket = api.server.openSocket();
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = () => resolve(socket);
  });

test('setOffline rejects requests as network errors', async () => {
  const { api, http } = createScenario();

  api.setOffline(true);

  await expect(http.get('/me')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

test('failNext fails one request only', async () => {
  const { api, http, visit } = createScenario();

  api.failNext('GET /visits/:id', { status: 503 });

  await expect(http.get(`/visits/${visit.id}`)).rejects.toMatchObject({
    response: { status: 503, data: { code: 'service_unavailable' } },
  });
  expect((await http.get(`/visits/${visit.id}`)).data.id).toBe(visit.id);
});

test('failNext with isResponseLost applies the write', async () => {
  const { api, http, participant } = createScenario();

  api.failNext('PATCH /me', { isResponseLost: true });

  await expect(http.patch('/me', { language: 'es' })).rejects.toThrow();
  expect(participant.language).toBe('es');
});

test('hold delays a route until it is released', async () => {
  const { api, http, participant } = createScenario();
  const release = api.hold('PATCH /me');

  const heldRequest = http.patch('/me', { language: 'es' });
  await http.get('/me');
  expect(participant.language).toBe('en');
  release();
  await heldRequest;

  expect(participant.language).toBe('es');
});

test('a write through actAs reaches the socket of the participant', async () => {
  const { api, coordinator, visit, token } = createScenario();
  const socket = await connectSocket(api, token);
  const message = new Promise(resolve => (socket.onmessage = resolve));

  api
    .actAs(coordinator)
    .patch(`/visits/${visit.id}`, { version: 1, title: 'Blood draw' });

  expect(JSON.parse((await message).data).resources).toContain('visits');
});

test('revokeSessions closes sockets with code 4401', async () => {
  const { api, participant, token } = createScenario();
  const socket = await connectSocket(api, token);
  const closeEvent = new Promise(resolve => (socket.onclose = resolve));

  api.revokeSessions(participant);

  expect(await closeEvent).toEqual({ code: 4401 });
});
