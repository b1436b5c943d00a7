import DoorOpen from 'lucide-react-native/icons/door-open';
import Equal from 'lucide-react-native/icons/equal';
import Footprints from 'lucide-react-native/icons/footprints';
import ImageIcon from 'lucide-react-native/icons/image';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/ui/Badge';
import {getDoors, getPhotoIds} from '@/entities/building/model/directions';
import type {Schemas} from '@/shared/api/types';

import {countChanges} from '../../model/diffBuildingData';
import {diffContribution} from '../../model/diffContribution';
import type {BuildingData} from '../../model/types';
import {changeAppearances} from '../appearance';

interface ChangeSummaryProps {
  payload: BuildingData;
  contribution: Schemas['ContributionListItem'];
}

/** The size of a proposal: its changes, or the contents of a first version. */
export function ChangeSummary({
  payload,
  contribution,
}: ChangeSummaryProps): ReactElement {
  const {t} = useTranslation('contribution');

  function listBadges(): ComponentProps<typeof Badge>[] {
    if (!contribution.current?.version) {
      const contents = [
        {icon: DoorOpen, key: 'doorCount', count: getDoors(payload).length},
        {icon: Footprints, key: 'stepCount', count: payload.steps.length},
        {
          icon: ImageIcon,
          key: 'photoCount',
          count: getPhotoIds(payload).length,
        },
      ] as const;
      return contents
        .filter(({count}) => count > 0)
        .map(({icon, key, count}) => ({
          icon,
          label: t(`diff.${key}`, {count}),
        }));
    }
    const changes = countChanges(diffContribution(payload, contribution));
    if (changes.length === 0) {
      return [{icon: Equal, label: t('diff.noChanges')}];
    }
    return changes.map(({kind, count}) => ({
      ...changeAppearances[kind],
      label: t(`diff.counts.${kind}`, {count}),
    }));
  }

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {listBadges().map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}
