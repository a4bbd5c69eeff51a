import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';

/** React Native's Jest preset records the listeners of AppState, and never calls them. */
export function setAppState(state) {
  const {calls, results} = AppState.addEventListener.mock;
  const listeners = calls
    .filter(([type], index) => type === 'change' && !results[index].value.remove.mock.lastCall)
    .map(([, listener]) => listener);
  AppState.currentState = state;
  return act(async () => listeners.forEach(listener => listener(state)));
}
