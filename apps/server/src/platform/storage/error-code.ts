/** The `code` that Node, SQLite and PostgreSQL put on their errors. */
export function systemErrorCode(error: unknown): string | undefined {
  const code = typeof error === 'object' && error !== null && 'code' in error && error.code;
  return typeof code === 'string' ? code : undefined;
}

const OUT_OF_SPACE = ['ENOSPC', 'EDQUOT', 'EFBIG', 'SQLITE_FULL', 'SQLITE_IOERR_WRITE', '53100'];

export function isOutOfSpace(error: unknown): boolean {
  if (OUT_OF_SPACE.includes(systemErrorCode(error) ?? '')) return true;
  return error instanceof Error && error.cause !== undefined && isOutOfSpace(error.cause);
}

/** For `catch`: a missing file gives undefined, and any other error stands. */
export function ignoreMissing(error: unknown): undefined {
  if (systemErrorCode(error) !== 'ENOENT') throw error;
}

/** The network's codes, then PostgreSQL's for a lost, closing or full server, then SQLite's. */
const OUTAGE_CODES =
  /^(ECONN\w+|E(HOST|NET)UNREACH|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|08...|57P0.|53300|SQLITE_BUSY)$/;
/** pg gives these no code. */
const OUTAGE_MESSAGES = /^Connection terminated|is not queryable$/;

export class DatabaseUnreachable extends Error {}

export const isDatabaseOutage = (error: unknown): boolean =>
  error instanceof DatabaseUnreachable ||
  OUTAGE_CODES.test(systemErrorCode(error) ?? '') ||
  (error instanceof Error && OUTAGE_MESSAGES.test(error.message));
