import type {Schemas} from '@/shared/api/types';

import type {BuildingData} from './types';

/** Fills in the server's defaults, to show a submission that it has not seen. */
export function toBuildingData({
  building,
  markers,
  steps,
}: Schemas['ContributionPayload']): BuildingData {
  return {
    building: {
      ...building,
      postcode: building.postcode ?? '',
      city: building.city ?? '',
    },
    markers: markers.map((marker, index) => ({
      id: `marker-${index}`,
      label: '',
      photoId: null,
      unitRanges: null,
      accessCode: null,
      accessHours: null,
      ...marker,
    })),
    steps: steps.map((step, index) => ({
      id: `step-${index}`,
      floor: null,
      doorbellName: null,
      elevator: false,
      trolleyOk: false,
      photoId: null,
      markerId: null,
      doorMarkerId: null,
      ...step,
    })),
  };
}
