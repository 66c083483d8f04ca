import Papa from 'papaparse';
import { emailInput, nameInput } from '../wire/inputs';
import { foldForSearch, tidyLine } from './text';

export type PasteProblem = 'no_email' | 'bad_email' | 'several_emails' | 'no_name' | 'repeated';

/** How one line was read, or one of the addresses that a mail program put on a line. */
export interface PastedPerson {
  source: string;
  fullName: string;
  email: string;
  problem?: PasteProblem;
}

const ADDRESS = /[^\s<>()[\]",;:|]*@[^\s<>()[\]",;:|]*/g;
const EMAIL_HEADING = /\b(e-?mail|surel)\b/;
const NAME_HEADING = /\b(name|nama|surname)\b/;
const NAME_PART_HEADINGS = [/first|given|depan/, /middle|tengah/, /last|family|surname|belakang/];
const OTHER_NAME_HEADING = /company|perusahaan|organi[sz]a|depart|divisi|bank|user|nick|phonetic/;

/**
 * Reads names and emails as copied from a spreadsheet, a CSV file, a mail's To line or a chat.
 * What cannot be read for sure gets a `problem`, since a guessed address would go to a stranger.
 */
export function readPastedPeople(pasted: string): PastedPerson[] {
  const text = pasted
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    // Mail programs repeat an address as its link.
    .replace(/(@[\w.-]+)\]? ?[<(]mailto:[^>)]*[>)]/gi, '$1')
    .replace(/mailto:|^\ufeff?sep=.$|^(to|cc|bcc|from|kepada|dari):/gim, '');
  const people = readHeadedTable(text) ?? readLines(text);

  const seen = new Set<string>();
  return people.map(person => {
    if (person.problem) return person;
    if (seen.has(person.email)) return { ...person, problem: 'repeated' };
    seen.add(person.email);
    return person;
  });
}

const hasLetters = (text: string) => /\p{L}/u.test(text);
const hasAddress = (text: string) => text.includes('@');
const isNameLike = (cell: string) => hasLetters(cell) && !/[@\d]/.test(cell);

const tidyRows = (rows: string[][]) =>
  rows.map(cells => cells.map(tidyLine)).filter(cells => cells.some(hasLetters));

const toRows = (text: string, delimiter: string) =>
  tidyRows(Papa.parse<string[]>(text, { delimiter, newline: '\n' }).data);

function nameColumnsOf(row: string[]): number[] {
  const headings = row.map(cell => foldForSearch(cell).replace(/_|(?<=[lt])(?=name)/g, ' '));
  if (row.some(hasAddress) || !headings.some(heading => EMAIL_HEADING.test(heading))) return [];
  const columnOf = (kind: RegExp) =>
    headings.findIndex(
      heading =>
        kind.test(heading) &&
        NAME_HEADING.test(heading) &&
        !OTHER_NAME_HEADING.test(heading) &&
        !EMAIL_HEADING.test(heading)
    );
  const parts = NAME_PART_HEADINGS.map(columnOf).filter(column => column >= 0);
  return parts.length > 1 ? parts : [columnOf(NAME_HEADING)].filter(column => column >= 0);
}

/** A table whose headings say where the name is. Titles above them are left out. */
function readHeadedTable(text: string): PastedPerson[] | undefined {
  for (const delimiter of ['\t', ';', ',', '|']) {
    const rows = toRows(text, delimiter);
    const start = rows.findIndex(row => row.some(hasAddress) || nameColumnsOf(row).length > 0);
    const columns = nameColumnsOf(rows[start] ?? []);
    if (columns.length === 0) continue;
    return rows
      .slice(start)
      .filter(row => nameColumnsOf(row).length === 0)
      .map((row): PastedPerson => {
        const person = readCells(row, columns.map(column => row[column] ?? '').join(' '));
        // A stray delimiter has cut the name or the address in two.
        const isTooWide = row.slice(rows[start]?.length).some(Boolean);
        return isTooWide ? { ...person, problem: 'bad_email' } : person;
      });
  }
  return undefined;
}

function readLines(text: string): PastedPerson[] {
  // A spreadsheet quotes a cell that holds a line break. Elsewhere a quote ends with its line.
  const isSheet = text.includes('\t') && Papa.parse(text, { delimiter: '\t' }).errors.length === 0;
  const rows = isSheet
    ? toRows(text, '\t')
    : tidyRows(text.split('\n').map(line => line.split('\t')));
  return rows
    .map(cells => cells.filter(Boolean))
    .flatMap(cells => (cells.length > 1 ? readCells(cells) : readProse(cells.join(''))));
}

function readCells(cells: string[], name = cells.find(isNameLike) ?? ''): PastedPerson {
  const source = cells.filter(Boolean).join(' · ');
  const addresses = new Set(cells.filter(hasAddress).map(cell => cell.toLowerCase()));
  return toPerson(source, name, [...addresses].join(' '));
}

/** One person, or several that a mail program parted with commas or semicolons. */
function readProse(line: string): PastedPerson[] {
  const isList = (line.match(ADDRESS) ?? []).length > 1;
  return (isList ? line.replace(/(@[^\s,;]*) ?[,;]/g, '$1\n').split('\n') : [line])
    .filter(hasLetters)
    .map(entry => readEntry(entry.trim()));
}

function readEntry(source: string): PastedPerson {
  const address = [...new Set(source.toLowerCase().match(ADDRESS))].join(' ');
  const [before = '', after = ''] = source.split(ADDRESS);
  const name = `${before};${after}`
    .replace(/^(\d+[.)]|\d+ |[-*•])\s*/, '')
    // A comma with a space after it belongs to the name, as in "Budi Santoso, S.H."
    .match(/"[^"]*"|(?:[^;|,"]|, (?!\+?\d))+/g)
    ?.map(cell => cell.replace(/^[\s>)\],:\p{Pd}]+|[\s<([,:\p{Pd}]+$/gu, ''))
    .find(isNameLike);
  const person = toPerson(source, name ?? '', address);
  return isTorn(before, address, after) ? { ...person, problem: 'bad_email' } : person;
}

/** Whether a piece of the address may lie beside it: `dewi. lestari@…`, `john,doe@…`, `….co. id`. */
function isTorn(before: string, address: string, after: string): boolean {
  const [, piece = '', joint] = /(?:^|[\s,;<])([a-z][a-z0-9]*)([._]? |,)$/.exec(before) ?? [];
  // After capitals, a lower-case word is no part of the name.
  const endsName = /^[a-z]+( [a-z]+)+[ ,]$/.test(before) || address.includes(piece);
  if (joint && (joint.length > 1 || !endsName)) return true;
  return /^[ ,.]+[a-z]{2,3}\W*$/.test(after) || /<\S+ $/.test(before);
}

const unwrap = (text: string) => text.trim().replace(/^["'“‘<](.*)["'”’>]$/, '$1');

function toPerson(source: string, name: string, address: string): PastedPerson {
  const fullName = nameInput.safeParse(unwrap(name)).data ?? '';
  const email = emailInput.safeParse(unwrap(address.replace(/[.,;]$/, ''))).data ?? '';
  const person = { source, fullName, email };
  if (!address) return { ...person, problem: 'no_email' };
  if (/@.+@/.test(address)) return { ...person, problem: 'several_emails' };
  if (!email) return { ...person, problem: 'bad_email' };
  return hasLetters(fullName) && !hasAddress(fullName) ? person : { ...person, problem: 'no_name' };
}
