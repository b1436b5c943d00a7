import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {markerIcons} from '@/entities/building/model/icons';
import type {DraftMarker} from '@/entities/contribution/model/draft';
import {limits} from '@/shared/api/generated/limits';
import {getTextColor} from '@/shared/theme/createTheme';
import {mapColors} from '@/shared/theme/mapColors';
import {Notice} from '@/shared/ui/Notice';
import {RowGroup, Section} from '@/shared/ui/Section';

import {
  findLocalPhoto,
  getDistinctName,
  getDraftDoors,
} from '../model/draftSelectors';
import {findMessage} from '../model/findProblems';
import {MARKER_TYPES} from '../model/types';
import type {StageProps} from '../model/useEditor';
import {DraftMap} from './DraftMap';
import {ItemRow} from './ItemRow';

const MAX_MARKER_COUNT = limits.ContributionPayload.markers.maxItems;

function MarkerIcon({type}: Pick<DraftMarker, 'type'>): ReactElement {
  const Glyph = markerIcons[type];
  return (
    <View
      aria-hidden
      className="h-10 w-10 items-center justify-center rounded-full"
      style={{backgroundColor: mapColors[type]}}>
      <Glyph color={getTextColor(mapColors[type])} size={20} />
    </View>
  );
}

export function MarkersStage({editor, problems}: StageProps): ReactElement {
  const {t} = useTranslation(['contributionEditor', 'building']);
  const {draft, openPage} = editor;
  const hasDoor = getDraftDoors(draft).length > 0;

  function describeMarker({
    type,
    label,
    unitRanges,
    accessCode,
  }: DraftMarker): string[] {
    const typeName = t(`building:markerTypes.${type}`);
    const doorDetails = [
      unitRanges.trim() && t('building:unitRanges', {unitRanges}),
      accessCode.trim() && t('markers.hasCode'),
    ];
    return [
      ['', typeName].includes(label) ? '' : typeName,
      ...(type === 'door' ? doorDetails : []),
    ];
  }

  return (
    <>
      <DraftMap position={draft.position} markers={draft.markers} />
      {draft.markers.length > 0 && (
        <Section title={t('counts.markers', {count: draft.markers.length})}>
          <RowGroup>
            {draft.markers.map(marker => (
              <ItemRow
                key={marker.id}
                leading={<MarkerIcon type={marker.type} />}
                title={getDistinctName(draft, marker)}
                details={describeMarker(marker)}
                photoId={marker.photoId}
                localPhoto={findLocalPhoto(draft, marker.photoId)}
                error={findMessage(problems, marker.id)}
                onPress={() => openPage({name: 'marker', id: marker.id})}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {draft.markers.length >= MAX_MARKER_COUNT ? (
        <Notice message={t('markers.limit', {count: MAX_MARKER_COUNT})} />
      ) : (
        <Section
          title={t('markers.add')}
          footer={hasDoor ? undefined : t('markers.hint')}>
          <Button
            variant="soft"
            className="min-h-14 border-brand-text"
            icon={Plus}
            label={t('markers.addType.door')}
            onPress={() => openPage({name: 'newMarkerPosition', type: 'door'})}
          />
          <View className="flex-row flex-wrap gap-2">
            {MARKER_TYPES.filter(type => type !== 'door').map(type => (
              <Button
                key={type}
                variant="secondary"
                className="min-w-[45%] grow px-2"
                icon={markerIcons[type]}
                label={t(`building:markerTypes.${type}`)}
                accessibilityLabel={t(`markers.addType.${type}`)}
                onPress={() => openPage({name: 'newMarkerPosition', type})}
              />
            ))}
          </View>
        </Section>
      )}
    </>
  );
}
