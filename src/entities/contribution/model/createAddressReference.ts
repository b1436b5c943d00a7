import type {AddressReference} from '@/shared/navigation/routes';

interface KnownAddress {
  buildingId: string | null;
  formattedAddress: string;
  hasDirections: boolean;
}

/** For contributors and admins, who need no unlock. The next screen loads the rest. */
export function createAddressReference({
  buildingId,
  formattedAddress,
  hasDirections,
}: KnownAddress): AddressReference {
  return {
    buildingId,
    formattedAddress,
    directionsBuildingId: hasDirections ? buildingId : null,
    availability: hasDirections ? 'unlocked' : 'no_data',
    lat: null,
    lng: null,
    unitNumber: null,
  };
}
