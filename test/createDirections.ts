import {CENTER, createMarker, createStep} from './fake-api/factories';

/** Parking, then a front door (units 1-36) or a rear door (37-72). */
export function createDirections() {
  const parking = createMarker({
    type: 'parking',
    label: 'Loading bay',
    lat: CENTER.lat + 0.0003,
  });
  const frontDoor = createMarker({
    label: 'Front house',
    unitRanges: '1-36',
    accessCode: '4711',
  });
  const rearDoor = createMarker({
    label: 'Rear house',
    unitRanges: '37-72',
    accessCode: '8032',
  });
  const steps = [
    {
      kind: 'approach',
      text: 'Park in the bay.',
      markerId: parking.id,
      photoId: 'bay',
    },
    {
      kind: 'doorbell',
      text: 'Ring at the green door.',
      doorbellName: 'Okafor',
      photoId: 'bells',
      markerId: frontDoor.id,
      doorMarkerId: frontDoor.id,
    },
    {
      kind: 'door',
      text: 'Cross the yard.',
      markerId: rearDoor.id,
      doorMarkerId: rearDoor.id,
    },
    {
      kind: 'handover',
      text: 'Second door on the left.',
      floor: 3,
      elevator: true,
      photoId: 'flat',
    },
  ] as const;

  return {
    markers: [parking, frontDoor, rearDoor],
    steps: steps.map((step, index) => createStep({...step, order: index + 1})),
  };
}
