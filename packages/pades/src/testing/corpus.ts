import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const sharedFolder = fileURLToPath(new URL('../../../../../shared', import.meta.url));
const corpusFolder = join(sharedFolder, 'pdf-corpus');

const EXPECTATIONS = ['accept', 'either', 'refuse-encrypted', 'refuse-certified'] as const;

interface CorpusFile {
  name: string;
  path: string;
  bytes: Uint8Array;
  /** `either` may be signed validly, or refused as certified. */
  expect: (typeof EXPECTATIONS)[number];
  pages: number;
  existingSignatures: number;
}

/** Other people's PDFs, kept beside the checkout and never in it. None where they are absent. */
export function readCorpus(): CorpusFile[] {
  const manifest = join(corpusFolder, 'manifest.tsv');
  if (!existsSync(manifest)) return [];
  const [, ...rows] = readFileSync(manifest, 'utf8').trim().split('\n');
  return rows.map(row => {
    const [name = '', expected, pages, signatures] = row.split('\t');
    const expect = EXPECTATIONS.find(known => known === expected);
    if (!expect) throw new Error(`The manifest expects "${expected}" of ${name}`);
    const path = join(corpusFolder, name);
    const bytes = readFileSync(path);
    return {
      name,
      path,
      bytes,
      expect,
      pages: Number(pages),
      existingSignatures: Number(signatures)
    };
  });
}

/** One folder of sample documents, likewise kept beside the checkout. */
export function readSamples(kind: 'alike' | 'pdfa' | 'placing') {
  const folder = join(sharedFolder, 'samples', kind);
  const names = existsSync(folder) ? readdirSync(folder).filter(name => name.endsWith('.pdf')) : [];
  return names.map(name => ({ name, bytes: readFileSync(join(folder, name)) }));
}
