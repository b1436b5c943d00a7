import {i18n} from '../i18n/i18n';

/** A refusal by the API, or the lack of an answer from it. */
export class ApiError extends Error {
  /** Null when the API did not answer: no connection, a timeout or a proxy's page. */
  readonly status: number | null;
  readonly code: string;

  constructor(status: number | null, code: string, message: string) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }

  static createUnreachable(): ApiError {
    return new ApiError(null, 'unreachable', i18n.t('errors.unreachable'));
  }

  /** True when the same request may succeed later without a change. */
  get isRetryable(): boolean {
    return (
      this.status === null ||
      this.status >= 500 ||
      [401, 408, 429].includes(this.status)
    );
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Returns text that is fit to show to the user. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? error.message
    : i18n.t('errors.unexpected');
}
