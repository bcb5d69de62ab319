import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Chooses `value` in the SelectField labelled `label`, through its iOS wheel. */
export const selectOption = async (label, value) => {
  await userEvent.press(
    await screen.findByRole('button', { name: new RegExp(`^${label}, `) }),
  );
  fireEvent(await screen.findByTestId('picker-wheel'), 'valueChange', value);
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
};
