import { createServer } from '../../../src/platform/server';

// Node has no XMLHttpRequest, so the real getAdapter('xhr') throws.
jest.mock('axios', () => ({ getAdapter: name => `${name} adapter` }));

afterEach(() => jest.restoreAllMocks());

test('accepts HTTP in a debug build', () => {
  expect(createServer('http://localhost:8000').baseUrl).toBe(
    'http://localhost:8000',
  );
});

test.each(['http://api.example.org', 'api.example.org', ''])(
  'rejects serverUrl=%p in a release build',
  serverUrl => {
    jest.replaceProperty(global, '__DEV__', false);

    expect(() => createServer(serverUrl)).toThrow('must start with https://');
  },
);

test('accepts HTTPS in a release build, and drops a trailing slash', () => {
  jest.replaceProperty(global, '__DEV__', false);

  expect(createServer('https://example.org/api/').baseUrl).toBe(
    'https://example.org/api',
  );
});
