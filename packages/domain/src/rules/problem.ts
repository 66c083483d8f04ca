import type { Problem } from '../wire/documents';
import { isOpen, type DocumentStatus } from './turn';

/** Once a document has ended, all that can have failed is the mail that says so. */
export function problemToWord(problem: Problem, status: DocumentStatus) {
  if (isOpen(status)) return problem;
  return status === 'completed' ? 'copy_failed' : 'ending_untold';
}
