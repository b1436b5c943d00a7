import type {Marker, Step} from '@/entities/building/model/types';

export const STAGES = ['address', 'markers', 'steps', 'preview'] as const;

export type Stage = (typeof STAGES)[number];

export const MARKER_TYPES: Marker['type'][] = [
  'door',
  'parking',
  'access',
  'elevator',
  'trolley_ramp',
];

export const STEP_KINDS: Step['kind'][] = [
  'approach',
  'doorbell',
  'door',
  'elevator',
  'floor',
  'corridor',
  'handover',
];
