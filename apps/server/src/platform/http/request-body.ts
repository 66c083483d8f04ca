import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { ApiError } from './api-error';
import type { AppContext } from './context';

export const TEXT_BODY_BYTES = 1024 * 1024;

type Sink = (chunk: Buffer) => void | Promise<void>;

const begun = new WeakSet<AppContext>();

function sourceOf(c: AppContext): Readable {
  if (c.env?.incoming) return c.env.incoming;
  const { body } = c.req.raw;
  return body ? Readable.fromWeb(body as ReadableStream) : Readable.from([]);
}

/**
 * Hands the body to `sink` piece by piece, and answers whether it kept to `limit`. Whatever goes
 * wrong, up to twice the limit is read first: a client that is cut off while it is still sending
 * sees a broken connection instead of our answer.
 */
export async function pumpBody(c: AppContext, limit: number, sink: Sink): Promise<boolean> {
  begun.add(c);
  if (Number(c.req.header('content-length')) > 2 * limit) return false;

  let size = 0;
  const failures: unknown[] = [];
  try {
    for await (const chunk of sourceOf(c).iterator({ destroyOnReturn: false })) {
      size += chunk.length;
      if (size > 2 * limit) break;
      if (size > limit || failures.length > 0) continue;
      try {
        await sink(chunk);
      } catch (error) {
        failures.push(error);
      }
    }
  } catch {
    throw new ApiError('malformed_request');
  }
  if (size > limit) return false;
  if (failures.length > 0) throw failures[0];
  return true;
}

/** For a request that is refused before its body was looked at. */
export async function discardBody(c: AppContext, limit: number): Promise<void> {
  if (!begun.has(c)) await pumpBody(c, limit, () => undefined).catch(() => undefined);
}

export async function readText(c: AppContext): Promise<string> {
  const chunks: Buffer[] = [];
  const fits = await pumpBody(c, TEXT_BODY_BYTES, chunk => void chunks.push(chunk));
  if (!fits) throw new ApiError('request_too_large');
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** No body counts as an empty object, so that the 422 names what is missing. */
export async function readJson(c: AppContext): Promise<unknown> {
  const text = await readText(c);
  try {
    return JSON.parse(text.trim() || '{}');
  } catch {
    throw new ApiError('malformed_request');
  }
}
