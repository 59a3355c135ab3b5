/** A failed request. `status` is null when no response arrived. */
export class ApiError extends Error {
  name = 'ApiError';
  readonly code: string;
  readonly status: number | null;
  readonly fieldErrors: Record<string, string>;

  constructor(status: number | null, body: ApiErrorBody) {
    super(body.message);
    this.code = body.code;
    this.status = status;
    this.fieldErrors = body.fieldErrors ?? {};
  }

  /** True when the same request may succeed later, and may already have been applied. */
  get isRetryable(): boolean {
    return this.status === null || this.status >= 500;
  }
}

export type ApiErrorBody = {
  code: string;
  message: string;
  fieldErrors?: Record<string, string> | null;
};

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isRetryableError(error: unknown): boolean {
  return error instanceof ApiError && error.isRetryable;
}
