import type { ErrorCode } from '@esign/domain';
import { ApiError } from '../../../platform/http/api-error';
import type { Services } from '../../../platform/services';

export class RefusedFile extends ApiError {
  constructor(
    code: ErrorCode,
    /** The technical cause, for the log. */
    readonly flaw: string
  ) {
    super(code);
  }
}

/** For `catch`: the sender is told a refusal's code, and only the log its cause. */
export const logRefusal =
  ({ log }: Services) =>
  (error: unknown): never => {
    if (error instanceof RefusedFile)
      log.info({ code: error.code, detail: error.flaw }, 'refused a PDF');
    throw error;
  };
