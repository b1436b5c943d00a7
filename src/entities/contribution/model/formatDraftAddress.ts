import type {Draft} from './draft';

/** The address until the server formats it, with the number where `sourceAddress` has it. */
export function formatDraftAddress({address, sourceAddress}: Draft): string {
  const {street, houseNumber, postcode, city} = address;
  if (street.trim() === '') {
    return sourceAddress;
  }
  const isNumberFirst = /^\d/.test(sourceAddress) && !/^\d/.test(street);
  const lines = isNumberFirst
    ? [`${houseNumber} ${street}`, `${city} ${postcode}`]
    : [`${street} ${houseNumber}`, `${postcode} ${city}`];
  return lines
    .map(line => line.trim())
    .filter(Boolean)
    .join(', ');
}
