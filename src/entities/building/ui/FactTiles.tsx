import type {LucideIcon} from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';

import type {Fact} from '../model/facts';

const factIcons: Record<Fact['kind'], LucideIcon> = {
  code: KeyRound,
  doorbell: BellRing,
  floor: Layers,
};

export function FactTiles({facts}: {facts: Fact[]}): ReactElement | null {
  const {t} = useTranslation('building');
  if (facts.length === 0) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {facts.map(({kind, value}) => (
        <View
          key={kind}
          accessible
          role="group"
          aria-label={t(`facts.${kind}Label`, {value})}
          className="max-w-full grow rounded-lg bg-brand-soft px-3 py-2">
          <View className="flex-row items-center gap-1.5">
            <Icon icon={factIcons[kind]} color="brand-text" size={15} />
            <Text variant="label" className="text-brand-text">
              {t(`facts.${kind}`)}
            </Text>
          </View>
          <Text variant="fact">{value}</Text>
        </View>
      ))}
    </View>
  );
}
