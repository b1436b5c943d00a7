import Camera from 'lucide-react-native/icons/camera';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Footprints from 'lucide-react-native/icons/footprints';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import type {Building} from '@/entities/building/model/types';
import {Section} from '@/shared/ui/Section';

const COUNT_TILES = [
  {name: 'doors', icon: DoorOpen},
  {name: 'steps', icon: Footprints},
  {name: 'photos', icon: Camera},
] as const;

/** What an unlock reveals, as counts only. */
export function LockedPanel({counts}: Pick<Building, 'counts'>): ReactElement {
  const {t} = useTranslation('addressDetail');
  return (
    <Section title={t('locked.title')} footer={t('locked.duration')}>
      <View className="flex-row flex-wrap gap-2">
        {COUNT_TILES.map(({name, icon}) => (
          <View
            key={name}
            accessible
            className="grow basis-20 rounded-lg bg-inset px-3.5 py-2.5">
            <View className="flex-row items-center justify-between">
              <Text variant="title">{counts[name]}</Text>
              <Icon icon={icon} color="accent" />
            </View>
            <Text variant="caption">
              {t(`locked.${name}`, {count: counts[name]})}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}
