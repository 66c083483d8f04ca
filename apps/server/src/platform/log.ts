import { pino, type Logger } from 'pino';
import { systemErrorCode } from './storage/error-code';

/** Drivers attach queries, rows and credentials to their errors, so only these parts are logged. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const cause = error.cause === undefined ? undefined : describeError(error.cause);
  return { message: error.message, code: systemErrorCode(error), stack: error.stack, cause };
}

/** JSON lines on standard output. */
export function createLogger(level: string): Logger {
  // A log that cannot be written, as on a full disk, must not take the server down.
  if (level !== 'silent') process.stdout.on('error', () => undefined);
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: label => ({ level: label }) },
      serializers: { err: describeError }
    },
    process.stdout
  );
}
