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
