import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { inTemporaryFolder, outputOf, runTool } from './tools';

interface SignatureVerdict {
  field: string;
  /** The certificate's common name. */
  signer: string;
  intact: boolean;
  trusted: boolean;
  laterChangesAllowed: boolean;
  summary: string;
}

interface Validation {
  /** pyHanko's verdicts, oldest signature first. */
  signatures: SignatureVerdict[];
  /**
   * Empty when pyHanko, pdfsig and qpdf are all content. Signatures that an upload already had are
   * under other roots, so trust is asked only from the first one under ours onwards.
   */
  problems: string[];
}

interface PyHankoVerdict {
  signatures: SignatureVerdict[];
  error?: string;
}

const QPDF_ERRORS = 2;

/** Has three independent programs judge each file, with no network. Batch files: starting is slow. */
export function validatePdfs(files: Uint8Array[], rootPem: string): Promise<Validation[]> {
  return inTemporaryFolder(async folder => {
    const root = join(folder, 'root.pem');
    const paths = files.map((_, index) => join(folder, `${index}.pdf`));
    await writeFile(root, rootPem);
    await Promise.all(files.map((bytes, index) => writeFile(join(folder, `${index}.pdf`), bytes)));

    const [verdicts, others] = await Promise.all([
      askPyHanko(root, paths),
      askPdfsigAndQpdf(folder, root, paths)
    ]);
    return verdicts.map((verdict, index) => ({
      signatures: verdict.signatures,
      problems: [...pyHankoProblems(verdict), ...(others[index] ?? [])]
    }));
  });
}

async function askPyHanko(root: string, paths: string[]): Promise<PyHankoVerdict[]> {
  const home = process.env.PATH?.split(delimiter).find(bin => existsSync(join(bin, 'pyhanko')));
  if (!home) throw new Error('pyhanko is not on PATH');
  const script = fileURLToPath(new URL('./validate.py', import.meta.url));
  const output = await outputOf(join(home, 'python3'), [script, root, ...paths]);
  return JSON.parse(output.toString()) as PyHankoVerdict[];
}

function pyHankoProblems({ signatures, error }: PyHankoVerdict): string[] {
  if (error) return [`pyHanko: ${error}`];
  const firstOfOurs = signatures.findIndex(({ trusted }) => trusted);
  const faulty = signatures.filter(
    ({ intact, trusted, laterChangesAllowed }, index) =>
      !intact || !laterChangesAllowed || (!trusted && index > firstOfOurs)
  );
  if (signatures.length === 0) return ['pyHanko: no signatures'];
  return faulty.map(({ field, summary }) => `pyHanko: ${field}: ${summary}`);
}

async function askPdfsigAndQpdf(folder: string, root: string, paths: string[]) {
  const store = `sql:${folder}`;
  await outputOf('certutil', ['-N', '-d', store, '--empty-password']);
  await outputOf('certutil', ['-A', '-d', store, '-n', 'root', '-t', 'CT,C,C', '-i', root]);
  const problems: string[][] = [];
  for (const path of paths) {
    const [pdfsig, qpdf] = await Promise.all([
      runTool('pdfsig', ['-nssdir', store, '-no-ocsp', path]),
      runTool('qpdf', ['--check', path])
    ]);
    const structure = qpdf.status === QPDF_ERRORS ? [`qpdf: ${qpdf.stderr}`] : [];
    problems.push([...pdfsigProblems(pdfsig.stdout.toString()), ...structure]);
  }
  return problems;
}

function pdfsigProblems(report: string): string[] {
  const isTrusted = (entry: string) => entry.includes('Certificate is Trusted');
  const entries = report
    .split(/^Signature #/m)
    .slice(1)
    .filter(entry => !entry.includes('form field is not signed'));
  const firstOfOurs = entries.findIndex(isTrusted);
  const faulty = entries.filter(
    (entry, index) =>
      // pdfsig cannot verify an upload's document timestamps, and says so.
      !(index < firstOfOurs && entry.includes('Signature has not yet been verified')) &&
      (!entry.includes('Signature is Valid') || (!isTrusted(entry) && index > firstOfOurs))
  );
  const uncovered = report.includes('- Total document signed') ? [] : ['the end is not signed'];
  return [...faulty, ...uncovered].map(problem => `pdfsig: ${problem}`);
}
