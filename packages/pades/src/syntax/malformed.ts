/** Bytes that are not the PDF syntax expected of them. The caller decides whether that is fatal. */
export class Malformed extends Error {}

/** Gives undefined in place of what could not be read. */
export function unlessMalformed<T>(read: () => T): T | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof Malformed) return undefined;
    throw error;
  }
}
