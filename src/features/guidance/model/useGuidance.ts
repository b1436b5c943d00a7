import {useNavigation, useRoute} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useBuilding} from '@/entities/building/api/buildingQueries';
import {getDoorPath} from '@/entities/building/model/directions';
import {splitAddress} from '@/entities/building/model/splitAddress';
import type {Directions, Marker} from '@/entities/building/model/types';
import {useAnnouncement} from '@/shared/lib/useAnnouncement';
import type {RootScreenProps} from '@/shared/navigation/routes';
import {useToast} from '@/shared/ui/Toast';

type Props = RootScreenProps<'Guidance'>;

interface Guidance {
  title: string;
  subtitle: string;
  status: 'loading' | 'error' | 'locked' | 'doorRemoved' | 'noSteps' | 'ready';
  error: unknown;
  refetch: () => void;
  path: Directions;
  door: Marker | undefined;
  stepIndex: number;
  setStepIndex: (index: number) => void;
  /** The marker of the step or, indoors where steps have none, the last one passed. */
  currentMarker: Marker | undefined;
  /** Ends guidance that was not opened from a stop. */
  finish: () => void;
}

export function useGuidance(): Guidance {
  const {t} = useTranslation(['guidance', 'building']);
  const navigation = useNavigation<Props['navigation']>();
  const {buildingId, address, doorId} = useRoute<Props['route']>().params;
  const {showToast} = useToast();
  const {data: building, error, refetch} = useBuilding(buildingId);
  const [requestedIndex, setStepIndex] = useState(0);
  const directions = building?.directions;

  const path = useMemo(
    () =>
      directions ? getDoorPath(directions, doorId) : {markers: [], steps: []},
    [directions, doorId],
  );
  const {markers, steps} = path;
  // A new version may have fewer steps than the courier has passed.
  const stepIndex = Math.max(0, Math.min(requestedIndex, steps.length - 1));
  const door = markers.find(marker => marker.id === doorId);
  const lastMarkerId = steps
    .slice(0, stepIndex + 1)
    .flatMap(step => step.markerId ?? [])
    .at(-1);

  const {title} = splitAddress(address.formattedAddress);
  const {unitNumber} = address;
  const stepLabel =
    steps.length > 0 && t('step', {number: stepIndex + 1, count: steps.length});
  const neighbourLabel =
    building &&
    building.id !== address.buildingId &&
    t('neighbour', {address: splitAddress(building.formattedAddress).title});
  useAnnouncement(stepLabel ? `${stepLabel}. ${steps[stepIndex]?.text}` : null);

  function getStatus(): Guidance['status'] {
    if (!building) {
      return error ? 'error' : 'loading';
    }
    if (!directions) {
      return 'locked';
    }
    // Without their door, the remaining steps would end at the wrong one.
    if (!door) {
      return 'doorRemoved';
    }
    return steps.length > 0 ? 'ready' : 'noSteps';
  }

  return {
    title: unitNumber
      ? `${title} · ${t('building:unit', {unitNumber})}`
      : title,
    subtitle: [stepLabel, neighbourLabel].filter(Boolean).join(' · '),
    status: getStatus(),
    error,
    refetch,
    path,
    door,
    stepIndex,
    setStepIndex,
    currentMarker: markers.find(marker => marker.id === lastMarkerId) ?? door,
    finish() {
      navigation.pop(2);
      showToast({message: t('deliveredTo', {address: title})});
    },
  };
}
