import { fillWording, type Language, type WordingValues } from '../language';
import { accountErrors } from './accounts';
import type { ErrorDefinition } from './definition';
import { documentErrors } from './documents';
import { generalErrors } from './general';
import { pdfErrors } from './pdf';
import { signerErrors } from './signers';
import { sendingErrors } from './sending';
import { pageErrors } from './pages';

const definitions = {
  ...generalErrors,
  ...accountErrors,
  ...signerErrors,
  ...pdfErrors,
  ...documentErrors,
  ...sendingErrors,
  ...pageErrors
};

export type ErrorCode = keyof typeof definitions;
export const ERRORS: Record<ErrorCode, ErrorDefinition> = definitions;

export function errorMessage(code: ErrorCode, language: Language, values?: WordingValues): string {
  return fillWording(ERRORS[code], language, values);
}
