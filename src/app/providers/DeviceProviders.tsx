import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {
  openSessionStore,
  type SessionStore,
} from '@/entities/session/model/sessionStore';
import {
  selectMember,
  SessionContext,
  useSession,
} from '@/entities/session/model/useSession';
import {useAdapters} from '@/shared/adapters/AdaptersContext';
import type {Adapters, AppConfig} from '@/shared/adapters/types';
import {DeviceContext, openDevice, type Device} from '@/shared/storage/device';
import {
  AppearanceContext,
  createAppearanceStore,
  useAppearance,
  useSystemColorScheme,
  type AppearanceStore,
} from '@/shared/theme/appearance';
import {DOORPATH_COLOR} from '@/shared/theme/createTheme';
import {ThemeProvider} from '@/shared/theme/ThemeProvider';
import {Logo} from '@/shared/ui/Logo';
import {ToastProvider} from '@/shared/ui/Toast';

interface Stores {
  device: Device;
  session: SessionStore;
  appearance: AppearanceStore;
}

async function openStores(
  adapters: Adapters,
  config: AppConfig,
): Promise<Stores> {
  const device = await openDevice(adapters, config);
  return {
    device,
    session: await openSessionStore(adapters, device),
    appearance: createAppearanceStore(device.storage),
  };
}

interface DeviceProvidersProps {
  config: AppConfig;
  children: ReactNode;
}

/** Opens the phone's storage, then provides what outlives a session. */
export function DeviceProviders({
  config,
  children,
}: DeviceProvidersProps): ReactElement {
  const adapters = useAdapters();
  const [opening, setOpening] = useState<{stores?: Stores; error?: unknown}>(
    {},
  );
  const {stores, error} = opening;

  useEffect(() => {
    openStores(adapters, config).then(
      openedStores => setOpening({stores: openedStores}),
      openError => setOpening({error: openError}),
    );
  }, [adapters, config]);

  if (error) {
    throw error;
  }
  if (!stores) {
    return (
      <View
        className="flex-1 items-center justify-center"
        style={{backgroundColor: DOORPATH_COLOR}}>
        <Logo size={128} />
      </View>
    );
  }
  return (
    <DeviceContext value={stores.device}>
      <SessionContext value={stores.session}>
        <AppearanceContext value={stores.appearance}>
          <BrandedTheme>
            <ToastProvider>{children}</ToastProvider>
          </BrandedTheme>
        </AppearanceContext>
      </SessionContext>
    </DeviceContext>
  );
}

function BrandedTheme({children}: {children: ReactNode}): ReactElement {
  const {appearance} = useAppearance();
  const systemScheme = useSystemColorScheme();
  const brandColor = useSession(
    state => selectMember(state)?.organization.primaryColor,
  );

  return (
    <ThemeProvider
      scheme={appearance === 'system' ? systemScheme : appearance}
      brandColor={brandColor ?? DOORPATH_COLOR}
      className="flex-1">
      {children}
    </ThemeProvider>
  );
}
