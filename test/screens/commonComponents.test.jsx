import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  Button,
  Collapsible,
  DesignProvider,
  ErrorBoundary,
  ReasonDialog,
  SelectField,
  SwitchRow,
  Text,
  TextField,
} from '../../src/components/common';
import { pressButton, selectOption, submitForm } from '../support/app/controls';
import '../../src/i18n';

const renderComponent = element => render(element, { wrapper: DesignProvider });

test('Button ignores a press while its promise is pending', async () => {
  let resolvePress;
  const onPress = jest.fn(
    () => new Promise(resolve => (resolvePress = resolve)),
  );
  renderComponent(<Button label="Save" onPress={onPress} />);

  await pressButton('Save');
  await pressButton('Save');
  await act(async () => resolvePress());

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('TextField reveals a password on request', async () => {
  renderComponent(<TextField label="Password" isPassword />);

  await pressButton('Show what I type');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('TextField announces its error', () => {
  renderComponent(<TextField label="Title" error="Too long" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Too long',
  );
});

test('SelectField reports the first option when it had no value', async () => {
  const onChange = jest.fn();
  renderComponent(
    <SelectField
      label="Type"
      options={[{ value: 'note', label: 'Note' }]}
      onChange={onChange}
    />,
  );

  await selectOption('Type', 'note');

  expect(onChange).toHaveBeenCalledWith('note');
});

test('SwitchRow toggles from anywhere in the row', async () => {
  const onValueChange = jest.fn();
  renderComponent(
    <SwitchRow title="Lock" value onValueChange={onValueChange} />,
  );

  await userEvent.press(
    screen.getByRole('switch', { name: 'Lock', checked: true }),
  );

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('Collapsible shows its content once expanded', async () => {
  renderComponent(
    <Collapsible title="Question">
      <Text>Answer</Text>
    </Collapsible>,
  );

  await userEvent.press(screen.getByRole('button', { expanded: false }));

  expect(screen.getByText('Answer')).toBeOnTheScreen();
});

describe('ReasonDialog', () => {
  let onSubmit;

  beforeEach(() => {
    onSubmit = jest.fn();
    renderComponent(
      <ReasonDialog
        visible
        title="Withdraw?"
        confirmLabel="Withdraw"
        onSubmit={onSubmit}
        onDismiss={jest.fn()}
      />,
    );
  });

  test('refuses a blank reason', async () => {
    await submitForm({ Reason: '  ' }, 'Withdraw');

    await screen.findByText('Please fill this in.');
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('submits the trimmed reason', async () => {
    await submitForm({ Reason: ' Moved away ' }, 'Withdraw');

    expect(onSubmit).toHaveBeenCalledWith('Moved away');
  });
});

test('ErrorBoundary recovers from a render error on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  const Content = () => {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <Text>Content</Text>;
  };
  renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  await pressButton('Try again');

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
