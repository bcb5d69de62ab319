import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export const pressControl = async (role, name) =>
  userEvent.press(await screen.findByRole(role, { name }));

export const pressButton = name => pressControl('button', name);

export const toggleSwitch = name => pressControl('switch', name);

export const chooseMenuAction = async name => {
  await pressButton('More options');
  await pressButton(name);
};

/** Replaces the text of the field labelled `label`. */
export const fillField = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);

/** Fills each field of `valueByLabel`, then presses `submitLabel`. */
export const submitForm = async (valueByLabel, submitLabel) => {
  for (const [label, value] of Object.entries(valueByLabel)) {
    await fillField(label, value);
  }
  await pressButton(submitLabel);
};

/** Opens the date or time field whose name matches, and confirms `value`. */
export const pickValue = async (name, value) => {
  await pressButton(name);
  await fillField(value.includes(':') ? 'HH:mm' : 'YYYY-MM-DD', value);
  await pressButton('Done');
};

/** Chooses `value` in the SelectField labelled `label`, through its iOS wheel. */
export const selectOption = async (label, value) => {
  await pressButton(new RegExp(`^${label}, `));
  fireEvent(await screen.findByTestId('picker-wheel'), 'valueChange', value);
  await pressButton('Done');
};
