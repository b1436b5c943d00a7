import {object, string, type ObjectSchema} from 'yup';

import {
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
} from '@/entities/building/api/useAddressSearch';
import {i18n} from '@/shared/i18n/i18n';

import {
  findAddressCandidates,
  type AddressCandidates,
} from './extractAddressCandidates';

/** A street line, a unit and a locality. */
const MAX_LINE_COUNT = 3;

export interface AddressForm {
  text: string;
}

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim().replace(/,$/, ''))
    .filter(Boolean);
}

/** Joins the lines of an address with commas. */
export function joinLines(text: string): string {
  return splitLines(text).join(', ');
}

/** Finds addresses in what the user typed. A short text without any is taken as one. */
export function findTypedCandidates(text: string): AddressCandidates {
  const found = findAddressCandidates(text);
  const address = joinLines(text);
  const isShort =
    splitLines(text).length <= MAX_LINE_COUNT &&
    address.length <= MAX_QUERY_LENGTH;
  return found.candidates.length === 0 && isShort
    ? {candidates: [address], hasMore: false}
    : found;
}

const textSchema = string()
  .defined()
  .test(
    'min-length',
    () => i18n.t('shareIntake:edit.tooShort'),
    text => joinLines(text).length >= MIN_QUERY_LENGTH,
  );

export const editFormSchema: ObjectSchema<AddressForm> = object({
  text: textSchema.test(
    'max-length',
    () => i18n.t('shareIntake:edit.tooLong', {max: MAX_QUERY_LENGTH}),
    text => joinLines(text).length <= MAX_QUERY_LENGTH,
  ),
});

export const manualFormSchema: ObjectSchema<AddressForm> = object({
  text: textSchema.test(
    'has-candidates',
    () => i18n.t('shareIntake:manual.notAnAddress'),
    text => findTypedCandidates(text).candidates.length > 0,
  ),
});
