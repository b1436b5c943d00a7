import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  findInstalledApps,
  getBrowserUrl,
  getNavigationUrl,
  type Destination,
  type NavigationApp,
} from '@/entities/building/model/navigationApps';
import {useUpdateUser} from '@/entities/session/api/useAccountQuery';
import {useMember} from '@/entities/session/model/useSession';
import {useAdapters} from '@/shared/adapters/AdaptersContext';
import {useDevice} from '@/shared/storage/device';
import {useToast} from '@/shared/ui/Toast';

import {useStoredHandoff, type AddressDetailParams} from './driveHandoff';

export interface Drive {
  start: () => void;
  /** The installed apps while the chooser is open. */
  choices: NavigationApp[] | null;
  choose: (app: NavigationApp, isPreferred: boolean) => void;
  closeChooser: () => void;
}

/** Hands `destination` to a navigation app, and remembers the screen to return to. */
export function useDrive(
  destination: Destination,
  params: AddressDetailParams,
): Drive {
  const {t} = useTranslation('building');
  const {externalLinks} = useAdapters();
  const {clock} = useDevice();
  const {showToast} = useToast();
  const {preferredNavApp} = useMember().user;
  const updateUser = useUpdateUser();
  const storedHandoff = useStoredHandoff();
  const [choices, setChoices] = useState<NavigationApp[] | null>(null);

  async function openApp(app: NavigationApp | null): Promise<void> {
    storedHandoff.tryWrite({params, startedAt: clock.now()});
    try {
      await externalLinks.openUrl(
        app
          ? getNavigationUrl(app, externalLinks.platform, destination)
          : getBrowserUrl(destination),
      );
    } catch {
      storedHandoff.remove();
      showToast({message: t('drive.openFailed')});
    }
  }

  return {
    choices,
    closeChooser: () => setChoices(null),
    async start() {
      const installedApps = await findInstalledApps(externalLinks);
      const preferredApp = installedApps.find(app => app === preferredNavApp);
      if (preferredApp || installedApps.length === 0) {
        await openApp(preferredApp ?? null);
      } else {
        setChoices(installedApps);
      }
    },
    choose(app, isPreferred) {
      setChoices(null);
      if (isPreferred) {
        updateUser.mutate(
          {preferredNavApp: app},
          {onError: () => showToast({message: t('drive.preferenceNotSaved')})},
        );
      }
      openApp(app);
    },
  };
}
