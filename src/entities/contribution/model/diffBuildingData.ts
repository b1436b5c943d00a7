import type {Marker, Step} from '@/entities/building/model/types';
import {getCoordinates, getDistanceMeters} from '@/shared/lib/coordinates';

import {findMovedIds} from './findMovedIds';
import type {BuildingData} from './types';

type Address = BuildingData['building'];

export const changeKinds = ['added', 'changed', 'moved', 'removed'] as const;

export type ChangeKind = (typeof changeKinds)[number];

export const addressFields = [
  'street',
  'houseNumber',
  'postcode',
  'city',
] as const;

export const markerFields = [
  'type',
  'label',
  'unitRanges',
  'accessCode',
  'accessHours',
  'photoId',
] as const;

export const stepFields = [
  'kind',
  'text',
  'floor',
  'doorbellName',
  'elevator',
  'trolleyOk',
  'markerId',
  'doorMarkerId',
  'photoId',
] as const;

export interface ItemDiff<Item> {
  /** Null when nothing differs. An item that changed and moved is `changed`. */
  kind: ChangeKind | null;
  /** The proposed item, or the current one when it is removed. */
  item: Item;
  /** The current item, when it is also in the proposal. */
  previous: Item | null;
  changedFields: (keyof Item)[];
  isMoved: boolean;
  /** Approval would undo or overwrite a change made after the author began. */
  isRevert: boolean;
}

export interface BuildingDiff {
  address: ItemDiff<Address>;
  markers: ItemDiff<Marker>[];
  steps: ItemDiff<Step>[];
}

interface Versions<Value> {
  proposed: Value;
  current: Value | null;
  /** What the author started from, when `current` is newer. */
  base?: Value | null;
}

/** Below this, a difference in position is a rounding error. */
const MIN_MOVE_METERS = 0.05;

export function getMoveMeters(
  from: Address | Marker,
  to: Address | Marker,
): number {
  const [start, end] = [getCoordinates(from), getCoordinates(to)];
  return start && end ? getDistanceMeters(start, end) : 0;
}

function hasMoved(from: Address | Marker, to: Address | Marker): boolean {
  return getMoveMeters(from, to) > MIN_MOVE_METERS;
}

function findChangedFields<Item>(
  before: Item,
  after: Item,
  fields: readonly (keyof Item)[],
): (keyof Item)[] {
  return fields.filter(field => before[field] !== after[field]);
}

/** Compares an item that is in both the current data and the proposal. */
function diffItem<Item>(
  {
    proposed,
    current,
    base,
  }: {proposed: Item; current: Item; base?: Item | null},
  fields: readonly (keyof Item)[],
  move: {isMoved: boolean; isRevert: boolean},
): ItemDiff<Item> {
  const changedFields = findChangedFields(current, proposed, fields);
  const moveKind = move.isMoved ? 'moved' : null;
  const overwrittenFields = base
    ? findChangedFields(base, current, changedFields)
    : [];
  return {
    kind: changedFields.length > 0 ? 'changed' : moveKind,
    item: proposed,
    previous: current,
    changedFields,
    isMoved: move.isMoved,
    isRevert: overwrittenFields.length > 0 || (move.isMoved && move.isRevert),
  };
}

function createWholeItemDiff<Item>(
  kind: 'added' | 'removed',
  item: Item,
  isRevert: boolean,
): ItemDiff<Item> {
  return {
    kind,
    item,
    previous: null,
    changedFields: [],
    isMoved: false,
    isRevert,
  };
}

/** Returns the proposed items in their order, then the removed ones. */
function diffItems<Item extends {id: string}>(
  {proposed, current, base}: Versions<Item[]>,
  fields: readonly (keyof Item)[],
  findMoves: (before: Item[], after: Item[]) => Set<string>,
): ItemDiff<Item>[] {
  const findItem = (
    items: Item[] | null | undefined,
    {id}: Item,
  ): Item | undefined => items?.find(candidate => candidate.id === id);
  const movedIds = findMoves(current ?? [], proposed);
  const authorsMovedIds = base ? findMoves(base, proposed) : movedIds;

  const proposedDiffs = proposed.map(item => {
    const currentItem = findItem(current, item);
    const baseItem = findItem(base, item);
    return currentItem
      ? diffItem(
          {proposed: item, current: currentItem, base: baseItem},
          fields,
          {
            isMoved: movedIds.has(item.id),
            isRevert: !authorsMovedIds.has(item.id),
          },
        )
      : createWholeItemDiff('added', item, baseItem !== undefined);
  });
  const removedDiffs = (current ?? [])
    .filter(item => !findItem(proposed, item))
    .map(item => {
      const baseItem = findItem(base, item);
      const isNewerThanBase =
        !baseItem || findChangedFields(baseItem, item, fields).length > 0;
      return createWholeItemDiff('removed', item, !!base && isNewerThanBase);
    });
  return [...proposedDiffs, ...removedDiffs];
}

function findMovedMarkers(before: Marker[], after: Marker[]): Set<string> {
  const movedMarkers = after.filter(marker =>
    before.some(other => other.id === marker.id && hasMoved(other, marker)),
  );
  return new Set(movedMarkers.map(({id}) => id));
}

function findMovedSteps(before: Step[], after: Step[]): Set<string> {
  return findMovedIds(
    before.map(({id}) => id),
    after.map(({id}) => id),
  );
}

/** Compares a proposal with the current data, field by field. */
export function diffBuildingData({
  proposed,
  current,
  base,
}: Versions<BuildingData>): BuildingDiff {
  const currentAddress = (current ?? proposed).building;
  return {
    address: diffItem(
      {
        proposed: proposed.building,
        current: currentAddress,
        base: base?.building,
      },
      addressFields,
      {
        isMoved: hasMoved(currentAddress, proposed.building),
        isRevert: !!base && hasMoved(base.building, currentAddress),
      },
    ),
    markers: diffItems(
      {
        proposed: proposed.markers,
        current: current?.markers ?? null,
        base: base?.markers,
      },
      markerFields,
      findMovedMarkers,
    ),
    steps: diffItems(
      {
        proposed: proposed.steps,
        current: current?.steps ?? null,
        base: base?.steps,
      },
      stepFields,
      findMovedSteps,
    ),
  };
}

/** Returns the kinds that occur in `diff`, each with its number of items. */
export function countChanges({
  address,
  markers,
  steps,
}: BuildingDiff): {kind: ChangeKind; count: number}[] {
  const items = [address, ...markers, ...steps];
  return changeKinds
    .map(kind => ({
      kind,
      count: items.filter(item => item.kind === kind).length,
    }))
    .filter(({count}) => count > 0);
}
