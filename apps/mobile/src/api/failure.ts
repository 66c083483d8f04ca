import type { ErrorBody, ErrorCode } from '@esign/domain';

/**
 * - `refused`: the server answered no, and `body` says why.
 * - `offline`: no answer came. The server may still have done the work.
 * - `abandoned`: the caller cancelled, or the user left the company or signed out meanwhile.
 */
type FailureKind = 'refused' | 'offline' | 'abandoned';

export class ApiFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly status?: number,
    readonly body?: ErrorBody
  ) {
    super(body?.message ?? kind);
    this.name = 'ApiFailure';
  }

  get code() {
    return this.body?.code as ErrorCode | undefined;
  }
}

export function isOffline(error: unknown) {
  return error instanceof ApiFailure && error.kind === 'offline';
}

/** The server's error body, when `error` is a refusal with one of the given codes (or any). */
export function refusalOf(error: unknown, ...codes: ErrorCode[]): ErrorBody | undefined {
  if (!(error instanceof ApiFailure) || !error.code) return undefined;
  return codes.length === 0 || codes.includes(error.code) ? error.body : undefined;
}

/** No answer came, or the server failed: the work may have been done all the same. */
export const isUnsettled = (error: unknown) =>
  isOffline(error) || (error instanceof ApiFailure && (error.status ?? 0) >= 500);

export const isUnauthenticated = (error: unknown) =>
  error instanceof ApiFailure && error.status === 401;
