import {parseCoordinates} from '@/shared/lib/coordinates';

/** Splits "12 Mill Lane, 4100 Town" into a title and a second line. */
export function splitAddress(formattedAddress: string): {
  title: string;
  locality: string;
} {
  if (parseCoordinates(formattedAddress)) {
    return {title: formattedAddress, locality: ''};
  }
  const [title = '', ...localityParts] = formattedAddress.split(',');
  return {title: title.trim(), locality: localityParts.join(',').trim()};
}
