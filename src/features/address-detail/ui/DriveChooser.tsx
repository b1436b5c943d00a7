import Navigation from 'lucide-react-native/icons/navigation';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListRow, SwitchRow} from '@/shared/ui/ListRow';
import {RowGroup} from '@/shared/ui/Section';
import {Sheet} from '@/shared/ui/Sheet';

import type {Drive} from '../model/useDrive';

function AppChoices({choices, choose}: Drive): ReactElement {
  const {t} = useTranslation('building');
  const [isPreferred, setIsPreferred] = useState(false);

  return (
    <View>
      <View className="-mx-4 -mt-3">
        <SwitchRow
          title={t('drive.alwaysUse')}
          subtitle={t('drive.alwaysUseHint')}
          value={isPreferred}
          onChange={setIsPreferred}
        />
      </View>
      <RowGroup>
        {choices?.map(app => (
          <ListRow
            key={app}
            icon={Navigation}
            tone="brand"
            title={t(`navigationApps.${app}`)}
            onPress={() => choose(app, isPreferred)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

export function DriveChooser({drive}: {drive: Drive}): ReactElement {
  const {t} = useTranslation('building');
  return (
    <Sheet
      isOpen={drive.choices !== null}
      onClose={drive.closeChooser}
      title={t('drive.chooserTitle')}>
      <AppChoices {...drive} />
    </Sheet>
  );
}
