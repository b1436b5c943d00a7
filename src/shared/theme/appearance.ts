import {useColorScheme} from 'react-native';
import {createStore, useStore, type StoreApi} from 'zustand';

import type {KeyValueStorage} from '../adapters/types';
import {createRequiredContext} from '../lib/createRequiredContext';
import {createStoredValue} from '../storage/storedValue';
import type {ColorScheme} from './createTheme';

export type Appearance = 'system' | ColorScheme;

interface AppearanceState {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

export type AppearanceStore = StoreApi<AppearanceState>;

export function createAppearanceStore(
  storage: KeyValueStorage,
): AppearanceStore {
  const storedAppearance = createStoredValue<Appearance>(
    storage,
    'appearance',
    1,
  );
  return createStore(set => ({
    appearance: storedAppearance.read() ?? 'system',
    setAppearance(appearance) {
      storedAppearance.tryWrite(appearance);
      set({appearance});
    },
  }));
}

const [AppearanceContext, useAppearanceStore] =
  createRequiredContext<AppearanceStore>('AppearanceContext');

export {AppearanceContext};

export function useAppearance(): AppearanceState {
  return useStore(useAppearanceStore());
}

export function useSystemColorScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}
