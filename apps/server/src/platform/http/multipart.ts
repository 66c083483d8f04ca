import type { ErrorCode } from '@esign/domain';
import busboy from 'busboy';
import { createHash } from 'node:crypto';
import { open, rm, writeFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { text as readAll } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { ApiError } from './api-error';
import type { AppContext } from './context';
import { pumpBody, TEXT_BODY_BYTES } from './request-body';

export interface UploadRule<FileName extends string = string> {
  /** The most bytes that each file may have. */
  files: Record<FileName, number>;
  /** The part that holds the rest of the input as JSON. */
  json?: string;
  tooLarge?: ErrorCode;
  /** The files may be left out. */
  optional?: boolean;
}

export interface UploadedFile {
  path: string;
  /** In hexadecimal. */
  sha256: string;
}

export interface Upload {
  fields: Record<string, string>;
  files: Record<string, UploadedFile>;
}

export const bodyLimit = (rule?: UploadRule) =>
  Object.values(rule?.files ?? {}).reduce((sum, bytes) => sum + bytes, TEXT_BODY_BYTES);

/** Streams the files to disk, calls `use`, and then removes those that it did not move away. */
export async function withUpload<T>(
  c: AppContext,
  rule: UploadRule,
  use: (upload: Upload) => Promise<T>
): Promise<T> {
  const upload: Upload = { fields: {}, files: {} };
  try {
    await receive(c, rule, upload);
    return await use(upload);
  } finally {
    await Promise.all(Object.values(upload.files).map(({ path }) => rm(path, { force: true })));
  }
}

function createParser(c: AppContext) {
  try {
    return busboy({
      headers: { 'content-type': c.req.header('content-type') },
      defParamCharset: 'utf8',
      fileHwm: 1024 * 1024,
      limits: { parts: 32, fieldSize: TEXT_BODY_BYTES }
    });
  } catch {
    throw new ApiError('malformed_request');
  }
}

async function receive(c: AppContext, rule: UploadRule, { fields, files }: Upload) {
  const tooLarge = new ApiError(rule.tooLarge ?? 'file_too_large');
  const limits = new Map(Object.entries(rule.files));
  const parser = createParser(c);

  const parts: Promise<unknown>[] = [];
  let failure: unknown;
  const fail = (error: unknown) => void (failure ??= error);
  const parsed = finished(parser).catch(() => fail(new ApiError('malformed_request')));

  parser.on('field', (name, value, { valueTruncated }) => {
    if (valueTruncated) fail(new ApiError('request_too_large'));
    fields[name] = value;
  });
  parser.on('file', (name, stream) => {
    // The parser reports its own errors, and passes them to this stream too.
    stream.on('error', () => undefined);
    const limit = limits.get(name);
    if (limit !== undefined && !files[name]) {
      const file = { path: c.var.services.files.tempPath(), sha256: '' };
      files[name] = file;
      const saved = save(stream, file, limit).then(fits => fits || fail(tooLarge), fail);
      parts.push(saved.finally(() => stream.resume()));
    } else if (name === rule.json) {
      // Some clients attach the JSON as a file.
      parts.push(readAll(stream).then(value => (fields[name] = value), fail));
    } else {
      stream.resume();
    }
  });

  try {
    const write = (chunk: Buffer) => new Promise<void>(done => parser.write(chunk, () => done()));
    const fits = await pumpBody(c, bodyLimit(rule), chunk =>
      failure ? undefined : Promise.race([write(chunk), parsed])
    );
    if (!fits) throw tooLarge;
    if (!failure) {
      parser.end();
      await parsed;
    }
    if (!failure) await Promise.all(parts);
    if (failure) throw failure;
  } finally {
    parser.destroy(new Error('The upload has ended.'));
    await Promise.all(parts);
  }
}

async function save(stream: Readable, file: UploadedFile, limit: number): Promise<boolean> {
  const handle = await open(file.path, 'wx', 0o600);
  const hash = createHash('sha256');
  let size = 0;
  try {
    // The parser waits for this stream, so a failure must leave it alive to be drained.
    for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
      size += chunk.length;
      if (size > limit) return false;
      // The disk writes on another thread while this one hashes.
      const written = writeFile(handle, chunk);
      hash.update(chunk);
      await written;
    }
    file.sha256 = hash.digest('hex');
    return true;
  } finally {
    await handle.close();
  }
}
