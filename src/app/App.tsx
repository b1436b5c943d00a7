import {useEffect, type ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {PendingShareProvider} from '@/features/share-intake/ui/PendingShareProvider';
import {AdaptersContext} from '@/shared/adapters/AdaptersContext';
import type {Adapters, AppConfig} from '@/shared/adapters/types';
import {i18n} from '@/shared/i18n/i18n';

import {RootNavigator} from './navigation/RootNavigator';
import {connectQueryManagers} from './providers/connectQueryManagers';
import {DeviceProviders} from './providers/DeviceProviders';
import {ErrorBoundary} from './providers/ErrorBoundary';
import {SessionProviders} from './providers/SessionProviders';

interface AppProps {
  adapters: Adapters;
  config: AppConfig;
}

export function App({adapters, config}: AppProps): ReactElement {
  useEffect(() => connectQueryManagers(adapters), [adapters]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <AdaptersContext value={adapters}>
            <ErrorBoundary>
              <DeviceProviders config={config}>
                <PendingShareProvider>
                  <SessionProviders>
                    <RootNavigator />
                  </SessionProviders>
                </PendingShareProvider>
              </DeviceProviders>
            </ErrorBoundary>
          </AdaptersContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
