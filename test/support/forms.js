import { screen, userEvent } from '@testing-library/react-native';

export const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', { name }));

/** Replaces the text of each field of `valueByLabel`, then presses `submitLabel`. */
export const submitForm = async (valueByLabel, submitLabel) => {
  for (const [label, value] of Object.entries(valueByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), value);
  }
  await pressButton(submitLabel);
};
