import {
  expiryDayRange,
  findLayoutProblems,
  LIMITS,
  newDocumentRequest,
  type FieldProblem
} from '@esign/domain';
import {
  isLot,
  STEPS,
  unsentOf,
  type Draft,
  type DraftDocument,
  type Person,
  type Step
} from './drafts/draft';
import { awaitsSender, marksOf } from './placement/marks';
import { layoutOf } from './placement/server-places';
import { expiryDayOf } from './request';
import { commonSignersOf, ownSignersOf, signersOf } from './signer-edits';

/** What is wrong with each field, by its path in the request, such as `signers.0.signerId`. */
export type Problems = Partial<Record<string, string>>;

export function problemWithPerson({ verification, roleCanSign }: Person): FieldProblem | undefined {
  if (verification === 'rejected') return 'signer_rejected';
  return roleCanSign ? undefined : 'signer_cannot_sign';
}

const found = (problems: Record<string, string | false | undefined>): Problems =>
  Object.fromEntries(Object.entries(problems).flatMap(([path, key]) => (key ? [[path, key]] : [])));

/** What keeps one document from being sent. The values are keys for `fieldMessage`. */
export function problemsOfDocument(document: DraftDocument, draft: Draft): Problems {
  const signers = signersOf(document, draft);
  const ofLayout = findLayoutProblems(layoutOf(document, draft), document.file.pages);
  return found({
    title: newDocumentRequest.shape.title.safeParse(document.title).error?.issues[0]?.message,
    signers:
      signers.length === 0 || !ownSignersOf(document, draft)
        ? 'signers_required'
        : signers.length > LIMITS.signers && 'too_many_signers',
    ...Object.fromEntries(
      signers.map((signer, turn) => [`signers.${turn}.signerId`, problemWithPerson(signer)])
    ),
    ...Object.fromEntries(ofLayout.map(({ path, problem }) => [path, problem])),
    marks: marksOf(document, draft).some(mark => awaitsSender(mark, document)) && 'no_free_space'
  });
}

export const unfinishedOf = (draft: Draft) =>
  unsentOf(draft).filter(each => Object.keys(problemsOfDocument(each, draft)).length > 0);

/** What keeps the draft from being sent. One of several documents holds up only the last step. */
export function problemsOf(draft: Draft, timeZone: string): Problems {
  const [first] = draft.documents;
  const day = expiryDayOf(draft, timeZone);
  const days = expiryDayRange(new Date(), timeZone);
  const isFull = draft.copyRecipients.length >= LIMITS.copyRecipients;
  return found({
    file: (!first || unsentOf(draft).some(({ file }) => file.refusal)) && 'required',
    copyRecipients:
      draft.typedRecipients.trim() !== '' && (isFull ? 'too_many_recipients' : 'email_invalid'),
    expiresAt: (day < days.first || day > days.last) && 'expiry_out_of_range',
    ...(isLot(draft)
      ? {
          signers: commonSignersOf(draft).map(problemWithPerson).find(Boolean),
          documents: unfinishedOf(draft).length > 0 && 'invalid'
        }
      : first && problemsOfDocument(first, draft))
  });
}

export function stepOfField(path: string): Step {
  if (/^(file|title)/.test(path)) return 'file';
  if (/^(marks|stamps|qr|signers\.\d+\.(box|moreBoxes))/.test(path)) return 'placement';
  if (/^(signers|order)/.test(path)) return 'signers';
  return path.startsWith('copyRecipients') ? 'copies' : 'review';
}

export function firstStepWith(problems: Problems): Step | undefined {
  const troubled = Object.keys(problems).map(stepOfField);
  return STEPS.find(step => troubled.includes(step));
}
