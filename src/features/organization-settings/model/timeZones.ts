import type {Schemas} from '@/shared/api/types';

type TimeZone = Schemas['TimeZone'];

const MAX_MATCH_COUNT = 30;

/** "America/New_York" becomes "New York". */
export function getTimeZoneCity(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function formatUtcOffset(offsetMinutes: number): string {
  const sign = offsetMinutes < 0 ? '−' : '+';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return minutes === 0 ? `${sign}${hours}` : `${sign}${hours}:${minutes}`;
}

/** Zone names have no diacritics, so "São Paulo" must match "Sao_Paulo". */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replaceAll('_', ' ')
    .trim()
    .toLowerCase();
}

/** Without `searchText`, offers the selected zone and the others of its country. */
export function findTimeZones(
  timeZones: TimeZone[],
  searchText: string,
  selectedName: string,
): TimeZone[] {
  const query = normalizeName(searchText);
  const selected = timeZones.filter(zone => zone.name === selectedName);
  const matches = query
    ? timeZones.filter(zone =>
        normalizeName(`${zone.name} ${zone.countryName}`).includes(query),
      )
    : [
        ...selected,
        ...timeZones.filter(
          zone =>
            zone.name !== selectedName &&
            zone.countryName === selected[0]?.countryName,
        ),
      ];
  return matches.slice(0, MAX_MATCH_COUNT);
}
