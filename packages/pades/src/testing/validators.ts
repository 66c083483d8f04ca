import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { inTemporaryFolder, outputOf, runTool } from './tools';

interface SignatureVerdict {
  field: string;
  isTimestamp?: boolean;
  /** The certificate's common name. */
  signer: string;
  intact: boolean;
  trusted: boolean;
  laterChangesAllowed: boolean;
  summary: string;
}

interface Validation {
  /** pyHanko's verdicts, oldest signature first, without the document timestamps. */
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

export const TEN_YEARS_AHEAD = new Date(Date.now() + 3653 * 24 * 60 * 60 * 1000);

/**
 * Has three independent programs judge each file, with no network. Batch files: starting is slow.
 * With `longTermAt`, pyHanko judges as at that time, by its `pades-lta` profile.
 */
export function validatePdfs(
  files: Uint8Array[],
  rootPem: string,
  longTermAt?: Date
): Promise<Validation[]> {
  return inTemporaryFolder(async folder => {
    const root = join(folder, 'root.pem');
    const paths = await writeFiles(folder, files);
    await writeFile(root, rootPem);

    const [verdicts, others] = await Promise.all([
      askPyHanko([root, longTermAt?.toISOString() ?? '', ...paths]),
      askPdfsigAndQpdf(folder, root, paths)
    ]);
    return verdicts.map((verdict, index) => ({
      signatures: verdict.signatures.filter(({ isTimestamp }) => !isTimestamp),
      problems: [...pyHankoProblems(verdict), ...(others[index] ?? [])]
    }));
  });
}

/** Runs a script of this folder with the Python that has pyHanko. */
function runWithPyHanko(script: string, args: string[], input?: Uint8Array) {
  const home = process.env.PATH?.split(delimiter).find(bin => existsSync(join(bin, 'pyhanko')));
  if (!home) throw new Error('pyhanko is not on PATH');
  const path = fileURLToPath(new URL(script, import.meta.url));
  return outputOf(join(home, 'python3'), [path, ...args], input);
}

async function askPyHanko(args: string[]) {
  return JSON.parse(String(await runWithPyHanko('./validate.py', args))) as PyHankoVerdict[];
}

/** What another program makes of a file, saving incrementally: it fills the field, or signs in it. */
export function editElsewhere(pdf: Uint8Array, action: 'fill' | 'sign', field: string) {
  return runWithPyHanko('./edit-elsewhere.py', [action, field], pdf);
}

interface VeraPdfReport {
  report: {
    jobs: {
      validationResult: {
        profileName: string;
        details: { ruleSummaries: { clause: string; description: string }[] };
      }[];
    }[];
  };
}

/** For each file, the PDF/A level that it claims and the rules of that level that veraPDF finds broken. */
export function judgePdfA(files: Uint8Array[]) {
  return inTemporaryFolder(async folder => {
    const paths = await writeFiles(folder, files);
    const { stdout } = await runTool('verapdf', ['--format', 'json', ...paths]);
    const { jobs } = (JSON.parse(stdout.toString()) as VeraPdfReport).report;
    return jobs
      .flatMap(job => job.validationResult)
      .map(({ profileName, details }) => ({
        profile: profileName,
        broken: details.ruleSummaries.map(rule => `${rule.clause}: ${rule.description}`)
      }));
  });
}

function writeFiles(folder: string, files: Uint8Array[]): Promise<string[]> {
  return Promise.all(
    files.map(async (bytes, index) => {
      const path = join(folder, `${index}.pdf`);
      await writeFile(path, bytes);
      return path;
    })
  );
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
      // pdfsig cannot verify document timestamps, and says so.
      !(
        (index < firstOfOurs || entry.includes('Timestamp-')) &&
        entry.includes('Signature has not yet been verified')
      ) &&
      (!entry.includes('Signature is Valid') || (!isTrusted(entry) && index > firstOfOurs))
  );
  const uncovered = report.includes('- Total document signed') ? [] : ['the end is not signed'];
  return [...faulty, ...uncovered].map(problem => `pdfsig: ${problem}`);
}
