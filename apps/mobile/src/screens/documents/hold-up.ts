import { problemToWord, type DocumentSummary } from '@esign/domain';
import type { Strings } from '@/lang';

/** Who is held up and why, with the remedy for someone who can apply it. */
export function holdUpOf(
  { heldUp, status, canManage }: DocumentSummary,
  { documents: t }: Strings
) {
  if (!heldUp) return undefined;
  const problem = problemToWord(heldUp.problem, status);
  const cause = t.heldUp[problem](heldUp.name);
  return canManage ? `${cause} ${t.remedies[problem]}` : cause;
}
