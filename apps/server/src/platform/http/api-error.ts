import {
  errorMessage,
  ERRORS,
  fieldMessage,
  problemOfIssue,
  type ErrorBody,
  type ErrorCode,
  type FieldProblem,
  type Language
} from '@esign/domain';
import type { z } from 'zod';
import { isDatabaseOutage, isOutOfSpace } from '../storage/error-code';

/** A refusal. Its details fill in the message, and are sent beside it. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: Record<string, string | number> = {}
  ) {
    super(code);
  }

  get status() {
    return ERRORS[this.code].status;
  }

  /** A 503 says how many seconds to wait. */
  get headers(): Record<string, string> {
    return this.status === 503 ? { 'Retry-After': '2' } : {};
  }

  describe(language: Language): ErrorBody {
    const message = errorMessage(this.code, language, this.details);
    return { ...this.details, code: this.code, message };
  }
}

export class InvalidInput extends ApiError {
  constructor(
    readonly problems: Record<string, string>,
    code: ErrorCode = 'invalid_input'
  ) {
    super(code);
  }

  override describe(language: Language): ErrorBody {
    const fields = Object.entries(this.problems).map(([path, key]) => [
      path,
      fieldMessage(key, language)
    ]);
    return { ...super.describe(language), fields: Object.fromEntries(fields) };
  }
}

export const invalidInput = (problems: Record<string, FieldProblem>) => new InvalidInput(problems);

const MAX_NAMED_FIELDS = 500;

/** Each bad field's first problem, by its path. The input as a whole is called `whole`. */
export function problemsOf(error: z.ZodError | undefined, whole = 'body'): Record<string, string> {
  const problems = new Map<string, string>();
  for (const issue of error?.issues.slice(0, MAX_NAMED_FIELDS) ?? []) {
    const name = issue.path.join('.') || whole;
    if (!problems.has(name)) problems.set(name, problemOfIssue(issue));
  }
  return Object.fromEntries(problems);
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, value: unknown) {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw new InvalidInput(problemsOf(parsed.error));
  return parsed.data;
}

/** What the caller is told about any failure. A fault's own message stays in the log. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseOutage(error)) return new ApiError('not_ready');
  return new ApiError(isOutOfSpace(error) ? 'storage_full' : 'internal_error');
}
