import {AppState, type AppStateStatus} from 'react-native';

/** Returns a function that reports a state to the `AppState` listeners. */
export function mockAppState(): (state: AppStateStatus) => void {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return state => listeners.forEach(listener => listener(state));
}
