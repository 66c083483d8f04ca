import {
  dayInZone,
  endOfDayInZone,
  findLayoutProblems,
  isExpiryInRange,
  LIMITS,
  newDocumentRequest,
  shiftDay,
  type Day,
  type FieldProblem,
  type NewDocument,
  type Spot
} from '@esign/domain';
import { STEPS, type Draft, type Step } from './drafts/draft';

const DEFAULT_EXPIRY_DAYS = 14;

/** What is wrong with each field, by its path in the request, such as `signers.0.box`. */
export type Problems = Partial<Record<string, string>>;

export const daysFromNow = (days: number, timeZone: string): Day =>
  shiftDay(dayInZone(new Date(), timeZone), days);

export const expiryDayOf = (draft: Draft, timeZone: string): Day =>
  draft.expiryDay ?? daysFromNow(DEFAULT_EXPIRY_DAYS, timeZone);

const spotOf = ({ page, x, y }: Spot): Spot => ({ page, x, y });

export function requestOf(draft: Draft, timeZone: string): NewDocument {
  return {
    title: draft.title,
    order: draft.order,
    expiresAt: endOfDayInZone(expiryDayOf(draft, timeZone), timeZone).toISOString(),
    signers: draft.signers.map(({ id, hidden, box }) => ({ signerId: id, hidden, box })),
    stamps: draft.stamps.map(spotOf),
    qr: draft.qr && spotOf(draft.qr),
    copyRecipients: draft.copyRecipients
  };
}

/** Differs between two drafts that would make different documents. */
export const fingerprintOf = (draft: Draft, timeZone: string) =>
  JSON.stringify([draft.file?.key, requestOf(draft, timeZone)]);

/** The server's own checks, run before the upload. The values are keys for `fieldMessage`. */
export function problemsOf(draft: Draft, timeZone: string): Problems {
  const request = requestOf(draft, timeZone);
  const problems: Problems = {};
  const note = (path: string, problem: FieldProblem) => (problems[path] ??= problem);

  for (const { path, message } of newDocumentRequest.safeParse(request).error?.issues ?? []) {
    problems[path.join('.')] ??= message;
  }
  for (const { path, problem } of findLayoutProblems(request, draft.file?.pages ?? [])) {
    note(path, problem);
  }
  if (!draft.file) note('file', 'required');
  if (draft.typedRecipients.trim() !== '') {
    const isFull = draft.copyRecipients.length >= LIMITS.copyRecipients;
    note('copyRecipients', isFull ? 'too_many_recipients' : 'email_invalid');
  }
  if (!isExpiryInRange(new Date(request.expiresAt), new Date())) {
    note('expiresAt', 'expiry_out_of_range');
  }
  return problems;
}

export function stepOfField(path: string): Step {
  if (/^(file|title)/.test(path)) return 'file';
  if (/^(stamps|qr|signers\.\d+\.box)/.test(path)) return 'placement';
  if (/^(signers|order)/.test(path)) return 'signers';
  return path.startsWith('copyRecipients') ? 'copies' : 'review';
}

export function firstStepWith(problems: Problems): Step | undefined {
  const troubled = Object.keys(problems).map(stepOfField);
  return STEPS.find(step => troubled.includes(step));
}
