import {i18n} from '@/shared/i18n/i18n';

import type {Marker} from './types';

export function getMarkerName({
  label,
  type,
}: Pick<Marker, 'label' | 'type'>): string {
  return label || i18n.t(`building:markerTypes.${type}`);
}
