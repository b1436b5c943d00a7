import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {useMember} from '@/entities/session/model/useSession';
import {Section} from '@/shared/ui/Section';

import {
  describeAddress,
  describeMarkers,
  describeSteps,
  type ItemDescription,
} from '../../model/describeDiff';
import {countChanges, type BuildingDiff} from '../../model/diffBuildingData';
import {DiffMap} from './DiffMap';
import {ItemCard} from './ItemCard';

interface ItemSectionProps {
  title: string;
  items: ItemDescription[];
  canCollapse: boolean;
}

function ItemSection({
  title,
  items,
  canCollapse,
}: ItemSectionProps): ReactElement {
  const {t} = useTranslation('contribution');
  const [isExpanded, setIsExpanded] = useState(false);
  const changedItems = items.filter(item => item.kind);
  const count = canCollapse ? items.length - changedItems.length : 0;

  return (
    <Section title={title}>
      {(count > 0 && !isExpanded ? changedItems : items).map(item => (
        <ItemCard key={item.key} item={item} />
      ))}
      {count > 0 && (
        <Button
          variant="secondary"
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={
            isExpanded
              ? t('diff.hideUnchanged')
              : t('diff.showUnchanged', {count})
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Section>
  );
}

/** Where `diff` has changes, its unchanged items are collapsed. */
export function BuildingDiffView({diff}: {diff: BuildingDiff}): ReactElement {
  const {t} = useTranslation('contribution');
  const {units} = useMember().user;
  const canCollapse = countChanges(diff).length > 0;

  return (
    <>
      <DiffMap diff={diff} />
      {diff.address.kind && (
        <Section title={t('diff.building')}>
          <ItemCard item={describeAddress(diff, units)} />
        </Section>
      )}
      <ItemSection
        title={t('diff.markers')}
        items={describeMarkers(diff, units)}
        canCollapse={canCollapse}
      />
      <ItemSection
        title={t('diff.steps')}
        items={describeSteps(diff)}
        canCollapse={canCollapse}
      />
    </>
  );
}
