import {parseCoordinates} from '@/shared/lib/coordinates';

import {findAddresses} from './findAddresses';

export const LINK_PATTERN =
  /\b((?:https?:\/\/|www\.|maps\.(?:google|apple)\.|google\.[a-z.]{2,6}\/maps|geo:|google\.navigation:|(?:comgooglemaps|maps|waze):\/\/)[^\s<>"]+)/i;

const MAX_LINK_LENGTH = 2048;
const MAP_LINK =
  /^(?:geo:|google\.navigation:|comgooglemaps:|maps:|waze:|(?:https?:\/\/)?(?:www\.|ul\.)?(?:maps\.(?:google|apple)\.|google\.[a-z.]+\/maps|bing\.com\/maps|waze\.com\/|openstreetmap\.org\/))/i;

/** "Rokin 18": in a link, a name and a number need no street word. */
const NAME_AND_NUMBER =
  /^[\p{L} .'-]{3,60} \d{1,4}\p{L}?(?:[ ,][\p{L}\d ,.'-]{0,80})?$/u;

/** Where a link can state its destination, most specific first. Groups join as "lat,lng". */
const DESTINATION_PATTERNS = [
  /[?&](?:destination|daddr|address)=([^&#]+)/,
  /[?&:](?:q|query|where1)=(?:loc:)?([^&#]+)/,
  /\/maps\/(?:place|search)\/([^/?@]+)/,
  /\/maps\/dir\/(?:[^/?@]*\/)*?([^/?@]+)\/?(?:@|data=|\?|$)/,
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /[?&](?:ll=|coordinate=|to=ll\.)([^&#]+)/,
  /^geo:(-?[\d.]+),(-?[\d.]+)/i,
  /\/@(-?[\d.]+),(-?[\d.]+)/,
  /#map=\d+\/(-?[\d.]+)\/(-?[\d.]+)/,
];

function decodeValue(value: string): string {
  try {
    return decodeURIComponent(value.replace(/\+/g, ' '));
  } catch {
    // A truncated percent escape: another pattern may still give coordinates.
    return '';
  }
}

function readDestination(value: string): string | undefined {
  // Android appends a label to coordinates: "52.37,4.89(Depot)".
  const point = parseCoordinates(value.split('(')[0] ?? '');
  if (!point) {
    return findAddresses(value)[0];
  }
  // "geo:0,0" means that the link has no coordinates.
  return point.lat === 0 && point.lng === 0
    ? undefined
    : `${point.lat}, ${point.lng}`;
}

/** Returns a map link's address or "lat, lng" as one element; none for any other link. */
export function readMapLink(link: string): string[] {
  if (link.length > MAX_LINK_LENGTH || !MAP_LINK.test(link)) {
    return [];
  }
  const trimmedLink = link.replace(/[.,;!)]{1,3}$/, '');
  const values = DESTINATION_PATTERNS.map(pattern =>
    decodeValue(pattern.exec(trimmedLink)?.slice(1).join(',') ?? ''),
  );
  const destination =
    values.map(readDestination).find(Boolean) ??
    values.find(value => NAME_AND_NUMBER.test(value));
  return destination ? [destination] : [];
}
