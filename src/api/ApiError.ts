import type { Schemas } from './types';

export const NETWORK_ERROR_CODE = 'network_error';

/** A failed request. `status` is null when no response arrived. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number | null, body: Schemas['ErrorBody']) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** True when the same request can succeed later: no response, or a server fault. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}

/** True when a resource is deleted or hidden, or when a link holds a malformed id. */
export function isRemovedError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === 404 || Object.values(error.fields).includes('uuid_parsing');
}
