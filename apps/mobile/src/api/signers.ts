import type { Signer } from '@esign/domain';
import { useCompanyList } from './queries';

export function useSigners(q = '') {
  return useCompanyList<Signer>(['signers', 'list'], '/signers', { q });
}
