import {ApiError} from '@/shared/api/ApiError';

import type {Refusal} from './types';

/** Only an answer of the API itself can make a failure permanent. */
export function getRefusal(error: unknown): Refusal | null {
  return error instanceof ApiError && !error.isRetryable
    ? {code: error.code, message: error.message}
    : null;
}
