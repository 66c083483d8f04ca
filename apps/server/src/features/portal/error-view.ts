import type { Language } from '@esign/domain';
import type { ApiError } from '../../platform/http/api-error';
import type { View } from './layout';
import { notice } from './parts';

const TITLE = { en: 'That did not work', id: 'Tidak dapat dilanjutkan' };

export const errorView = (error: ApiError, language: Language): View => ({
  title: TITLE[language],
  status: error.status,
  body: notice('danger', error.describe(language).message)
});
