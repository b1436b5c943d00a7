import {getDoorPath} from '@/entities/building/model/directions';
import type {Destination} from '@/entities/building/model/navigationApps';
import type {Directions} from '@/entities/building/model/types';
import {getCoordinates} from '@/shared/lib/coordinates';
import type {AddressReference} from '@/shared/navigation/routes';

/** The parking marker, else the door, else the pin, else the address text. */
export function getDestination(
  address: AddressReference,
  directions: Directions | null,
  doorId: string | null,
): Destination {
  const markers = directions ? getDoorPath(directions, doorId).markers : [];
  const target =
    markers.find(marker => marker.type === 'parking') ??
    markers.find(marker => marker.id === doorId) ??
    address;
  return getCoordinates(target) ?? address.formattedAddress;
}
