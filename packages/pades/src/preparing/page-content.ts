import { deflateSync } from 'node:zlib';
import type { Matrix } from '../geometry';
import type { PdfFile } from '../reading/pdf-file';
import { decodeStream } from '../syntax/filters';
import { Malformed, unlessMalformed } from '../syntax/malformed';
import { dictOf, listOf, PdfStream } from '../syntax/objects';
import type { PdfDict, PdfRef, PdfValue } from '../syntax/objects';
import { decimals } from '../syntax/serialize';
import { balanceContent } from './balance-content';

const MAX_CONTENT_BYTES = 32 * 1024 * 1024;

export function contentStreams(file: PdfFile, page: PdfDict): PdfValue[] {
  const contents = page.get('Contents') ?? null;
  const resolved = file.resolve(contents);
  return listOf(Array.isArray(resolved) ? resolved : contents).filter(item => file.stream(item));
}

/** The streams' operators, unless one of them cannot be read. */
export function decodeContent(file: PdfFile, streams: PdfValue[]): Buffer | undefined {
  let room = MAX_CONTENT_BYTES;
  const decode = (stream: PdfStream) => {
    const data = decodeStream(stream, file.resolve, room);
    room -= data.length;
    if (room < 0) throw new Malformed('The content is too large');
    return [data, Buffer.from('\n')];
  };
  return unlessMalformed(() =>
    Buffer.concat(streams.flatMap(item => file.stream(item) ?? []).flatMap(decode))
  );
}

export interface PlacedForm {
  ref: PdfRef;
  matrix: Matrix;
  /** It is no part of what the document says, so screen readers pass over it. */
  isArtifact?: boolean;
}

/**
 * Puts one stream before the page's content and one after it, which draws the forms from a clean
 * graphics state. Answers false, and changes nothing, if the content cannot be read.
 */
export function drawOnPage(file: PdfFile, page: PdfDict, forms: PlacedForm[]): boolean {
  let streams = contentStreams(file, page);
  const content = decodeContent(file, streams);
  const balance = content && unlessMalformed(() => balanceContent(content));
  if (!balance) return false;

  const addStream = (data: string | Uint8Array) =>
    file.add(new PdfStream(dictOf({ Filter: 'FlateDecode' }), deflateSync(data)));
  if (balance.strayRestores.length > 0) {
    // They did nothing before, and would now undo our own q.
    for (const position of balance.strayRestores) content.write(' ', position);
    streams = [addStream(content)];
  }
  const after = `\n${balance.closers}Q\n${enlist(file, page, forms)}`;
  page.set('Contents', [addStream('q\n'), ...streams, addStream(after)]);
  return true;
}

/** Names the forms in a copy of the page's resources, and gives the operators that draw them. */
function enlist(file: PdfFile, page: PdfDict, forms: PlacedForm[]): string {
  const resources = new Map(file.dict(page.get('Resources')));
  const named = new Map(file.dict(resources.get('XObject')));
  page.set('Resources', file.add(resources.set('XObject', named)));
  const operators = forms.map(({ ref, matrix, isArtifact }) => {
    let name = `Drawn${named.size}`;
    while (named.has(name)) name += '_';
    named.set(name, ref);
    const draw = `q\n${decimals(...matrix)} cm /${name} Do Q`;
    return isArtifact ? `/Artifact BMC ${draw} EMC\n` : `${draw}\n`;
  });
  return operators.join('');
}

/** Undoes the last `drawOnPage`, if it drew an artifact. Older files have one inline, with no form. */
export function eraseLastArtifact(file: PdfFile, page: PdfDict): void {
  const streams = contentStreams(file, page);
  const last = decodeContent(file, streams.slice(-1))?.toString('latin1') ?? '';
  const [drawn, name = ''] = /Q\n\/Artifact BMC q\n.* cm(?: \/(\w+) Do)?/.exec(last) ?? [];
  if (!drawn) return;
  page.set('Contents', streams.slice(1, -1));
  file.dict(file.dict(page.get('Resources'))?.get('XObject'))?.delete(name);
}
