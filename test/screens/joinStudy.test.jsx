import { screen, userEvent } from '@testing-library/react-native';

import { createFakeApi } from '../../dev/fakeApi';
import { submitForm } from '../support/app/controls';
import { renderApp } from '../support/app/renderApp';

const enterCode = code => submitForm({ 'Enrolment code': code }, 'Join study');

beforeEach(async () => {
  const api = createFakeApi();
  api.addEnrolment({ code: 'ABCD2345' });
  api.addEnrolment({ code: 'K7RM4XQ9', codeExpiresAt: '2027-03-01T00:00:00Z' });
  await renderApp({ api, user: api.addUser() });
});

test('a pasted code opens Plan', async () => {
  await enterCode(' abcd-2345 ');

  expect(await screen.findByText('No visits scheduled yet')).toBeOnTheScreen();
});

test.each([
  ['an expired', 'K7RM4XQ9', 'Code expired'],
  ['an unknown', 'ZZZZ9999', 'Code not recognised'],
  ['an incomplete', 'ABCD', 'Enter all 8 characters'],
])('explains %s code', async (description, code, expected) => {
  await enterCode(code);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('editing the code clears the error', async () => {
  await enterCode('K7RM4XQ9');
  await screen.findByRole('alert');

  await userEvent.type(screen.getByLabelText('Enrolment code'), '{Backspace}');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
