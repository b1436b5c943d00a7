import {i18n} from '@/shared/i18n/i18n';

import type {Marker, Step} from './types';

/** A value that a courier reads at arm's length. */
export interface Fact {
  kind: 'code' | 'doorbell' | 'floor';
  value: string;
}

function formatFloor(floor: number): string {
  return floor === 0
    ? i18n.t('building:groundFloor')
    : String(floor).replace('-', '−');
}

/** The door's code, the first doorbell name and the last floor along `steps`. */
export function getFacts(
  steps: Step[],
  door: Marker | null | undefined,
): Fact[] {
  const doorbellName = steps.find(step => step.doorbellName)?.doorbellName;
  const floor = steps.flatMap(step => step.floor ?? []).at(-1);
  const facts: Fact[] = [
    {kind: 'code', value: door?.accessCode ?? ''},
    {kind: 'floor', value: floor === undefined ? '' : formatFloor(floor)},
    {kind: 'doorbell', value: doorbellName ?? ''},
  ];
  return facts.filter(fact => fact.value !== '');
}
