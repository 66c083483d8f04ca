import { systemErrorCode } from './storage/error-code';

/** Something that the operator must put right. The command prints the message, with no stack. */
export class OperatorError extends Error {}

/** For `catch`: says what failed in the operator's terms, followed by the system's own reason. */
export const explainAs = (what: string) => (error: unknown) => {
  if (error instanceof OperatorError) throw error;
  const reason = (error instanceof Error && error.message) || systemErrorCode(error);
  throw new OperatorError(`${what}: ${reason}`);
};
