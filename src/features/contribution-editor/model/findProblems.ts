import {ValidationError, type AnyObjectSchema} from 'yup';

import type {Draft} from '@/entities/contribution/model/draft';
import {i18n} from '@/shared/i18n/i18n';

import {getDistinctName, getDraftDoors} from './draftSelectors';
import {
  addressSchema,
  createStepSchema,
  markerSchema,
  noteSchema,
} from './schemas';
import {serializePayload} from './toSubmission';
import type {Stage} from './types';

const t = i18n.getFixedT(null, 'contributionEditor', 'errors');

export interface Problem {
  /** `fields` for the stage's form, `stage` for the stage as a whole, or an item's id. */
  target: string;
  message: string;
}

function validateFields(
  schema: AnyObjectSchema,
  fields: object,
  target: string,
): Problem[] {
  try {
    schema.validateSync(fields);
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return [{target, message: error.message}];
  }
}

function requireRule(isMet: boolean, message: string): Problem[] {
  return isMet ? [] : [{target: 'stage', message}];
}

function findStepProblems(draft: Draft): Problem[] {
  if (draft.steps.length === 0) {
    return requireRule(false, t('stepRequired'));
  }
  const doors = getDraftDoors(draft);
  const schema = createStepSchema(doors.map(door => door.id));
  return [
    ...doors.flatMap(door =>
      requireRule(
        draft.steps.some(
          ({doorMarkerId}) => doorMarkerId === null || doorMarkerId === door.id,
        ),
        t('doorStepRequired', {name: getDistinctName(draft, door)}),
      ),
    ),
    ...draft.steps.flatMap(step => validateFields(schema, step, step.id)),
  ];
}

/** Returns what the server would refuse in one stage of `draft`. */
export function findProblems(draft: Draft, stage: Stage): Problem[] {
  switch (stage) {
    case 'address':
      return [
        ...validateFields(addressSchema, draft.address, 'fields'),
        ...requireRule(draft.position !== null, t('positionRequired')),
      ];
    case 'markers':
      return [
        ...requireRule(getDraftDoors(draft).length > 0, t('doorRequired')),
        ...draft.markers.flatMap(marker =>
          validateFields(markerSchema, marker, marker.id),
        ),
      ];
    case 'steps':
      return findStepProblems(draft);
    case 'preview':
      return [
        ...validateFields(noteSchema, {authorNote: draft.authorNote}, 'fields'),
        ...requireRule(
          draft.unchangedPayload !== serializePayload(draft),
          t('unchanged'),
        ),
      ];
  }
}

export function findMessage(
  problems: Problem[],
  target: string,
): string | undefined {
  return problems.find(problem => problem.target === target)?.message;
}
