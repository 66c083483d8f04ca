/** A number with a fraction. It keeps its spelling, so that writing it back changes nothing. */
export class PdfReal {
  constructor(readonly spelling: string) {}
}

/** A string as spelled in the file, delimiters included, one character to a byte. */
export class PdfString {
  constructor(readonly spelling: string) {}
}

export class PdfRef {
  constructor(
    readonly id: number,
    readonly generation = 0
  ) {}
}

export class PdfStream {
  constructor(
    readonly dict: PdfDict,
    /** As stored: still compressed. */
    readonly data: Uint8Array
  ) {}
}

export type PdfDict = Map<string, PdfValue>;

/** A JavaScript string stands for a PDF name, without its slash. */
export type PdfValue =
  | null
  | boolean
  | number
  | string
  | PdfReal
  | PdfString
  | PdfRef
  | PdfStream
  | PdfDict
  | PdfValue[];

export type Resolve = (value: PdfValue | undefined) => PdfValue;

export const dictOf = (entries: Record<string, PdfValue>): PdfDict =>
  new Map(Object.entries(entries));

export function numberOf(value: PdfValue | undefined): number | undefined {
  const number = value instanceof PdfReal ? parseFloat(value.spelling) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : undefined;
}

export const listOf = (value: PdfValue): PdfValue[] =>
  Array.isArray(value) ? value : value === null ? [] : [value];

/** How a file writes its cross-reference sections. */
export type TableForm = 'table' | 'stream';
