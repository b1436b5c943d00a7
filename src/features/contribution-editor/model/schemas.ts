import {
  boolean,
  mixed,
  object,
  string,
  type ObjectSchema,
  type StringSchema,
} from 'yup';

import {includesUnit} from '@/entities/building/model/unitRanges';
import type {
  AddressFields,
  MarkerFields,
  StepFields,
} from '@/entities/contribution/model/draft';
import {limits} from '@/shared/api/generated/limits';
import {i18n} from '@/shared/i18n/i18n';

const t = i18n.getFixedT(null, 'contributionEditor', 'errors');

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const INTEGER = /^[+-]?\d+$/;
const RANGE_DASH = /[-–—]/;
/** Two numbers on one side of a dash, as in "1 to 36" or "2 4". */
const UNSEPARATED_NUMBERS = /\d[^\d\-–—]*\s[^\d\-–—]*\d/;

function createText({maxLength}: {maxLength: number}): StringSchema<string> {
  return string()
    .defined()
    .trim()
    .max(maxLength, () => t('tooLong', {count: maxLength}));
}

/** A range is valid when guidance would match at least one unit to it. */
function isUnitRange(range: string): boolean {
  const [firstUnit = ''] = range.split(RANGE_DASH);
  return (
    LETTER_OR_DIGIT.test(range) &&
    !UNSEPARATED_NUMBERS.test(range) &&
    (includesUnit(range, firstUnit) || includesUnit(range, range))
  );
}

function isUnitRangeList(text: string): boolean {
  return text
    .split(/[,;]/)
    .filter(range => range.trim() !== '')
    .every(isUnitRange);
}

function isFloor(text: string): boolean {
  const {minimum, maximum} = limits.StepInput.floor;
  return (
    text === '' ||
    (INTEGER.test(text) && Number(text) >= minimum && Number(text) <= maximum)
  );
}

/** The door fields of other markers are hidden and never submitted. */
function requireOnlyForDoor(
  schema: StringSchema<string>,
): StringSchema<string> {
  return string()
    .defined()
    .when('type', {is: 'door', then: () => schema});
}

export const addressSchema: ObjectSchema<AddressFields> = object({
  street: createText(limits.BuildingInput.street).matches(LETTER_OR_DIGIT, () =>
    t('streetRequired'),
  ),
  houseNumber: createText(limits.BuildingInput.houseNumber).matches(
    LETTER_OR_DIGIT,
    () => t('houseNumberRequired'),
  ),
  postcode: createText(limits.BuildingInput.postcode),
  city: createText(limits.BuildingInput.city),
});

export const markerSchema: ObjectSchema<MarkerFields> = object({
  type: mixed<MarkerFields['type']>().required(),
  label: createText(limits.MarkerInput.label),
  unitRanges: requireOnlyForDoor(
    createText(limits.MarkerInput.unitRanges).test(
      'unitRanges',
      () => t('unitRanges'),
      isUnitRangeList,
    ),
  ),
  accessCode: requireOnlyForDoor(createText(limits.MarkerInput.accessCode)),
  accessHours: requireOnlyForDoor(createText(limits.MarkerInput.accessHours)),
});

export function createStepSchema(doorIds: string[]): ObjectSchema<StepFields> {
  return object({
    kind: mixed<StepFields['kind']>().required(),
    text: createText(limits.StepInput.text).required(() => t('textRequired')),
    floor: string()
      .defined()
      .trim()
      .test('floor', () => t('floor', limits.StepInput.floor), isFloor),
    doorbellName: createText(limits.StepInput.doorbellName),
    elevator: boolean().required(),
    trolleyOk: boolean().required(),
    markerId: string().nullable().defined(),
    doorMarkerId: string()
      .nullable()
      .defined()
      .oneOf(doorIds, () => t('doorMissing')),
  });
}

export const noteSchema: ObjectSchema<{authorNote: string}> = object({
  authorNote: createText(limits.DirectionsSubmission.authorNote),
});
