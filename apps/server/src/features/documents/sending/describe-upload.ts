import type { HeldUpload, Language } from '@esign/domain';
import { nameKey } from '@esign/pages';
import { LRUCache } from 'lru-cache';
import type { Member } from '../../../platform/http/caller';
import type { Services } from '../../../platform/services';
import { visibleSigners } from '../../signers/find-signer';
import { presentSigner } from '../../signers/present-signer';
import { findHeldUpload } from './held-uploads';

// Each of fifty uploads in a row is compared with every name in the company.
const keys = new LRUCache<string, string>({ max: 20_000, memoMethod: name => nameKey(name) });

export async function describeUpload(
  services: Services,
  sender: Member,
  id: string,
  language: Language
): Promise<HeldUpload> {
  const upload = await findHeldUpload(services, sender, id);
  const signers = await signersNamed(services, sender, upload.blockNames);
  return { ...upload, signers: signers.map(signer => presentSigner(signer, language)) };
}

/** In the order of the names. */
async function signersNamed(services: Services, sender: Member, blockNames: string[]) {
  const positionOf = ({ fullName }: { fullName: string }) =>
    blockNames.indexOf(keys.memo(fullName));
  const everyone = await services.db
    .selectFrom('signers')
    .select(['id', 'fullName'])
    .where('companyId', '=', sender.companyId)
    .execute();
  const ids = everyone.filter(signer => positionOf(signer) >= 0).map(signer => signer.id);
  if (ids.length === 0) return [];
  const named = await visibleSigners(services, sender)
    .where('signers.id', 'in', ids)
    .orderBy('signers.email')
    .execute();
  return named.sort((one, other) => positionOf(one) - positionOf(other));
}
