import type { NewDocument } from '@esign/domain';
import type { Member } from '../platform/http/caller';
import { issueProof } from '../features/accounts/proofs';
import { DAY, instant, type Clock } from '../platform/clock';
import { drawPaper } from './demo/draw-paper';
import { PAPERS } from './demo/papers';
import { seedDemo } from './demo/seed-demo';
import { sendPdf } from './demo/send-pdf';
import type { Services } from '../platform/services';
import { signAsMember } from '../features/signing/sign-as-member';
import { addQuota } from '../features/stamps/add-quota';
import { transact } from '../platform/storage/transaction';
import { cancelDocument } from '../features/documents/cancel-document';

export interface SeededDocument extends Partial<Omit<NewDocument, 'stamps'>> {
  /** Each gets a box on page 1, unless they are also in `hidden`. */
  signerIds?: string[];
  hidden?: string[];
  /** How many, or where. */
  stamps?: number | NewDocument['stamps'];
}

/** A valid request with up to four boxes and four stamps, which suits any page. */
export function documentRequest(clock: Clock, document: SeededDocument) {
  const { signerIds = [], hidden = [], stamps = 0, ...given } = document;
  return {
    title: 'Supply agreement',
    order: 'serial',
    expiresAt: instant(clock, 7 * DAY),
    signers: signerIds.map((signerId, index) =>
      hidden.includes(signerId)
        ? { signerId, hidden: true }
        : { signerId, box: { page: 1, x: 0.1, y: 0.3 + 0.1 * index, w: 0.3, h: 0.08 } }
    ),
    stamps:
      typeof stamps === 'number'
        ? Array.from({ length: stamps }, (_, index) => ({
            page: 1,
            x: 0.45 + 0.26 * (index % 2),
            y: 0.1 + 0.26 * Math.floor(index / 2)
          }))
        : stamps,
    ...given
  };
}

let invoice: Promise<Uint8Array> | undefined;

/** A one-page invoice. */
export const samplePdf = () =>
  (invoice ??= drawPaper(PAPERS[0], 'Dewi Lestari', new Date()).then(({ pdf }) => pdf));

export const documentSeeding = (services: Services) => ({
  demo: () => transact(services, seedDemo),

  stamps: (admin: Member, units: number) => addQuota(services, admin, units),

  document: async (sender: Member, { pdf, ...document }: SeededDocument & { pdf?: Uint8Array }) =>
    sendPdf(
      services,
      sender,
      pdf ?? (await samplePdf()),
      documentRequest(services.clock, document)
    ),

  /** Signs as the member, as if they had just entered a code. */
  async sign(member: Member, id: string) {
    const scope = { companyId: member.companyId, documentIds: [id] };
    const { proof } = await transact(services, tx => issueProof(tx, member.userId, scope, 'otp'));
    return signAsMember(services, member, id, proof);
  },

  cancel: (sender: Member, id: string) => cancelDocument(services, sender, id)
});
