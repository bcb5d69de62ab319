import { AppState } from 'react-native';

import { appState } from '../../../src/platform/appState';

test('reads the current state on each call', () => {
  AppState.currentState = 'background';

  expect(appState.getState()).toBe('background');
});

test('listens for changes until unsubscribed', () => {
  const listener = jest.fn();
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  const unsubscribe = appState.subscribe(listener);
  unsubscribe();

  expect(AppState.addEventListener).toHaveBeenCalledWith('change', listener);
  expect(remove).toHaveBeenCalled();
});
