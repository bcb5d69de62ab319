import { setTimeout as delay } from 'node:timers/promises';

import axios from 'axios';
import WebSocket from 'ws';

import { createFakeApi } from '../../../dev/fakeApi';
import { createClientAddress } from '../server/apiClient';
import { createFactories } from '../server/factories';
import { PASSWORD, createEmail } from './scenarios';

const POLL_INTERVAL_MS = 100;

/**
 * Completes a backend from what differs between the fake and the server.
 * Clients resolve for every status, so that tests can assert on refusals.
 */
const createBackend = ({
  httpOptions,
  createUser,
  findMailedCode,
  ...rest
}) => {
  const createClient = accessToken =>
    axios.create({
      ...httpOptions,
      validateStatus: null,
      headers: {
        'X-Forwarded-For': createClientAddress(),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
    });

  /** Returns a client of a new account, with its id, email and accessToken. */
  const createAccount = async fields => {
    const email = createEmail();
    const { id, accessToken } = await createUser({
      email,
      password: PASSWORD,
      ...fields,
    });
    const { get, post, patch, put, delete: remove } = createClient(accessToken);
    return { id, email, accessToken, get, post, patch, put, delete: remove };
  };

  const readMailedCode = async email => {
    let code;
    while (!(code = await findMailedCode(email))) {
      await delay(POLL_INTERVAL_MS);
    }
    return code;
  };

  return { createClient, createAccount, readMailedCode, ...rest };
};

const createFakeBackend = () => {
  const api = createFakeApi();
  const { baseUrl, httpAdapter, openSocket } = api.server;
  return createBackend({
    httpOptions: { baseURL: baseUrl, adapter: httpAdapter },
    openSocket,
    createUser: fields => {
      const user = api.addUser(fields);
      return { id: user.id, accessToken: api.createAccessToken(user) };
    },
    findMailedCode: email =>
      api.sentMail.findLast(mail => mail.to === email)?.code,
  });
};

const createServerBackend = apiUrl => {
  const factories = createFactories(apiUrl);
  return createBackend({
    httpOptions: { baseURL: apiUrl, adapter: 'fetch' },
    openSocket: () => new WebSocket(`${apiUrl.replace('http', 'ws')}/events`),
    createUser: fields =>
      fields.role === 'coordinator'
        ? factories.createCoordinator(fields)
        : factories.createParticipant(fields),
    findMailedCode: async email =>
      (await factories.listSentMessages())
        .findLast(message => message.recipient === email)
        ?.body.match(/^[A-Z2-9]{8}$/m)[0],
  });
};

/** Defines the tests of defineTests twice: against the fake API and against the server. */
export const describeContract = defineTests =>
  describe.each([
    ['fake API', createFakeBackend()],
    ['server', createServerBackend(process.env.TEST_API_URL)],
  ])('%s', (name, backend) => {
    defineTests(backend);
  });
