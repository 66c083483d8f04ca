import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { formPdf } from '../src/testing';
import { bytesOf, formWithNames, packedPdf, textOf } from './awkward-files';
import { onePage, spelledPdf } from '../src/testing/spelled';

const SYNTAX = [
  '',
  '0',
  '-1',
  '99999999999',
  '1 0 R',
  '3 0 R',
  'null',
  '(',
  '<',
  '<<',
  '>>',
  '[',
  ']',
  '/',
  '%',
  '\\',
  '\0',
  'endobj'
];

const edit = fc.record({
  place: fc.nat(9999),
  // Overwriting leaves the offsets right. Inserting and deleting send the file to repair.
  remove: fc.constantFrom('as much', 'as much', 0, 1, 40),
  insert: fc.oneof(fc.constantFrom(...SYNTAX), fc.nat(255).map(String.fromCharCode))
});

/** Made by `signedPdf` and kept, since fresh keys would move what a seed's edits hit. */
const signedOriginal = (name: string) =>
  readFileSync(new URL(`signed/${name}.pdf`, import.meta.url));

/** The same edits for the same seed, to unsigned and signed files in turn. */
export async function mutatedFiles(count: number, seed: number) {
  const originals = [
    spelledPdf(onePage({ page: '/Rotate 90/CropBox[10 10 500 700]/UserUnit 1' })),
    formWithNames('(a.b)', '(c)'),
    packedPdf({ hybrid: true }),
    await formPdf(),
    ...['packed', 'form', 'updated'].map(signedOriginal)
  ].map(textOf);
  const edits = fc.noBias(fc.array(edit, { minLength: 1, maxLength: 3 }));
  return fc.sample(edits, { numRuns: count, seed }).map((list, index) =>
    bytesOf(
      list.reduce(
        (text, { place, remove, insert }) => {
          const at = Math.floor((place / 10000) * text.length);
          return (
            text.slice(0, at) +
            insert +
            text.slice(at + (remove === 'as much' ? insert.length : remove))
          );
        },
        originals[index % originals.length]
      )
    )
  );
}
