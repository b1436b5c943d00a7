import type {LucideIcon} from 'lucide-react-native';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';

import {getMarkerName} from '@/entities/building/model/getMarkerName';
import {markerIcons, stepIcons} from '@/entities/building/model/icons';
import type {Marker, Step} from '@/entities/building/model/types';
import type {Schemas} from '@/shared/api/types';
import {i18n} from '@/shared/i18n/i18n';
import {formatDistance} from '@/shared/lib/format';

import {
  getMoveMeters,
  markerFields,
  stepFields,
  addressFields,
  type BuildingDiff,
  type ChangeKind,
  type ItemDiff,
} from './diffBuildingData';
import type {BuildingData} from './types';

type Units = Schemas['User']['units'];
type Field = (
  typeof addressFields | typeof markerFields | typeof stepFields
)[number];

export interface FieldDescription {
  label: string;
  /** Null for an empty field. */
  value: string | null;
  /** Present only for a changed field. */
  previousValue?: string | null;
}

/** An address, marker or step of a diff, in words. */
export interface ItemDescription {
  key: string;
  icon: LucideIcon;
  title: string;
  subtitle: string | null;
  kind: ChangeKind | null;
  isRevert: boolean;
  /** A step's instruction, unless it is among the changed `fields`. */
  text: string | null;
  /** The changed fields of a changed item; otherwise those that have a value. */
  fields: FieldDescription[];
  photoId: string | null;
  /** Present only when the photo changed. */
  previousPhotoId?: string | null;
}

const t = i18n.getFixedT(null, ['contribution', 'building']);

/** Fields that have their own place on a card. */
const HEADER_FIELDS: Field[] = ['type', 'label', 'kind', 'text'];

function describeFields<Name extends Field, Item extends Record<Name, unknown>>(
  {item, previous, changedFields}: ItemDiff<Item>,
  names: readonly Name[],
  formatValue: (item: Item, name: Name) => string | null,
): FieldDescription[] {
  const textNames = names.filter(name => name !== 'photoId');
  const describeField = (name: Name): FieldDescription => ({
    label: t(`diff.fields.${name as Field}`),
    value: formatValue(item, name),
  });

  if (previous && changedFields.length > 0) {
    return textNames
      .filter(name => changedFields.includes(name))
      .map(name => ({
        ...describeField(name),
        previousValue: formatValue(previous, name),
      }));
  }
  return textNames
    .filter(name => !HEADER_FIELDS.includes(name) && item[name] !== false)
    .map(describeField)
    .filter(({value}) => value !== null);
}

function describePhoto<Item extends Marker | Step>({
  item,
  previous,
  changedFields,
}: ItemDiff<Item>): Pick<ItemDescription, 'photoId' | 'previousPhotoId'> {
  return changedFields.includes('photoId')
    ? {photoId: item.photoId, previousPhotoId: previous?.photoId}
    : {photoId: item.photoId};
}

function describeMove<Item extends BuildingData['building'] | Marker>(
  {item, previous, isMoved}: ItemDiff<Item>,
  units: Units,
): string | null {
  if (!previous || !isMoved) {
    return null;
  }
  const meters = Math.max(getMoveMeters(previous, item), 1);
  return t('diff.movedBy', {distance: formatDistance(meters, units)});
}

function joinDetails(details: (string | null | false)[]): string | null {
  return details.filter(Boolean).join(' · ') || null;
}

export function describeAddress(
  {address}: BuildingDiff,
  units: Units,
): ItemDescription {
  return {
    key: 'address',
    icon: MapPinHouse,
    title: t('diff.buildingPin'),
    subtitle: describeMove(address, units),
    kind: address.kind,
    isRevert: address.isRevert,
    text: null,
    fields: describeFields(
      address,
      addressFields.filter(name => address.changedFields.includes(name)),
      (item, name) => item[name] || null,
    ),
    photoId: null,
  };
}

export function describeMarkers(
  {markers}: BuildingDiff,
  units: Units,
): ItemDescription[] {
  const getTypeName = ({type}: Marker): string =>
    t(`building:markerTypes.${type}`);

  return markers.map(diff => ({
    key: diff.item.id,
    icon: markerIcons[diff.item.type],
    title: getMarkerName(diff.item),
    subtitle: joinDetails([
      diff.item.label && getTypeName(diff.item),
      describeMove(diff, units),
    ]),
    kind: diff.kind,
    isRevert: diff.isRevert,
    text: null,
    fields: describeFields(diff, markerFields, (marker, name) =>
      name === 'type' ? getTypeName(marker) : marker[name] || null,
    ),
    ...describePhoto(diff),
  }));
}

export function describeSteps({
  markers,
  steps,
}: BuildingDiff): ItemDescription[] {
  function formatValue(
    step: Step,
    name: (typeof stepFields)[number],
  ): string | null {
    switch (name) {
      case 'kind':
        return t(`building:stepKinds.${step.kind}`);
      case 'floor':
        return step.floor === 0
          ? t('building:groundFloor')
          : (step.floor?.toString() ?? null);
      case 'elevator':
      case 'trolleyOk':
        return step[name] ? t('diff.yes') : t('diff.no');
      case 'markerId':
      case 'doorMarkerId': {
        const marker = markers.find(({item}) => item.id === step[name]);
        return marker ? getMarkerName(marker.item) : null;
      }
      default:
        return step[name];
    }
  }

  return steps.map(diff => {
    const {item, previous, kind, isMoved, changedFields} = diff;
    return {
      key: item.id,
      icon: stepIcons[item.kind],
      title: t(kind === 'removed' ? 'diff.formerStep' : 'diff.step', {
        order: item.order,
      }),
      subtitle: joinDetails([
        formatValue(item, 'kind'),
        isMoved && previous && t('diff.movedFrom', {order: previous.order}),
      ]),
      kind,
      isRevert: diff.isRevert,
      text: changedFields.includes('text') ? null : item.text,
      fields: describeFields(diff, stepFields, formatValue),
      ...describePhoto(diff),
    };
  });
}
