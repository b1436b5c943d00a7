import {useQuery} from '@tanstack/react-query';
import Navigation from 'lucide-react-native/icons/navigation';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  findInstalledApps,
  probeUrls,
  type NavigationApp,
} from '@/entities/building/model/navigationApps';
import {useAdapters} from '@/shared/adapters/AdaptersContext';
import {ChoiceRow, ListRow} from '@/shared/ui/ListRow';
import {RowGroup} from '@/shared/ui/Section';
import {Sheet} from '@/shared/ui/Sheet';

import {usePreference} from '../model/usePreference';

export function NavigationAppRow(): ReactElement {
  const {t} = useTranslation(['settings', 'building']);
  const {externalLinks} = useAdapters();
  const [preferredApp, setPreferredApp] = usePreference('preferredNavApp');
  const [isOpen, setIsOpen] = useState(false);
  const {data: installedApps} = useQuery({
    queryKey: ['installed-navigation-apps'],
    queryFn: () => findInstalledApps(externalLinks),
  });
  const platformApps = Object.keys(
    probeUrls[externalLinks.platform],
  ) as NavigationApp[];

  return (
    <>
      <ListRow
        icon={Navigation}
        title={t('navigationApp.title')}
        subtitle={t(`building:navigationApps.${preferredApp}`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('navigationApp.title')}>
        <View role="radiogroup" aria-label={t('navigationApp.title')}>
          <RowGroup>
            {(['ask', ...platformApps] as const).map(app => (
              <ChoiceRow
                key={app}
                title={t(`building:navigationApps.${app}`)}
                subtitle={
                  app !== 'ask' && installedApps?.includes(app) === false
                    ? t('navigationApp.notInstalled')
                    : null
                }
                isSelected={app === preferredApp}
                onPress={() => {
                  setIsOpen(false);
                  setPreferredApp(app);
                }}
              />
            ))}
          </RowGroup>
        </View>
      </Sheet>
    </>
  );
}
