import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconTile} from '@/components/ui/IconTile';
import {Text} from '@/components/ui/Text';
import {splitAddress} from '@/entities/building/model/splitAddress';
import {formatAge} from '@/shared/lib/format';
import {useDevice} from '@/shared/storage/device';

import type {ContributionKind} from '../model/types';
import {kindAppearances} from './appearance';

interface ContributionHeadingProps {
  kind: ContributionKind;
  formattedAddress: string;
  createdAt: string | number;
  authorName?: string;
  /** The heading of a screen, and not of a card. */
  isLarge?: boolean;
}

export function ContributionHeading({
  kind,
  formattedAddress,
  createdAt,
  authorName,
  isLarge = false,
}: ContributionHeadingProps): ReactElement {
  const {t} = useTranslation('contribution');
  const {clock} = useDevice();
  const {title, locality} = splitAddress(formattedAddress);
  const kindName = t(`kinds.${kind}`);
  const age = formatAge(createdAt, clock.now());
  const byline = authorName ? `${authorName} · ${age}` : age;

  return isLarge ? (
    <View className="gap-3">
      <View>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {locality ? <Text className="text-muted">{locality}</Text> : null}
      </View>
      <View className="flex-row items-center gap-3">
        <IconTile {...kindAppearances[kind]} />
        <View className="flex-1">
          <Text className="font-bold">{kindName}</Text>
          <Text variant="caption">{byline}</Text>
        </View>
      </View>
    </View>
  ) : (
    <View className="flex-row items-center gap-3">
      <IconTile {...kindAppearances[kind]} />
      <View className="flex-1">
        <Text variant="strong" className="font-bold">
          {title}
        </Text>
        <Text variant="caption">{`${kindName} · ${byline}`}</Text>
      </View>
    </View>
  );
}
