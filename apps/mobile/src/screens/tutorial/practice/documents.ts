import { addDays } from 'date-fns/addDays';
import type { Strings } from '@/lang';
import type { BulkDocument } from '@/screens/bulk-sign/selection';

type SampleId = keyof Strings['samples']['documents'];

export interface Sample {
  id: SampleId;
  senderName: string;
  issuer: string;
  quantity: number;
  /** In rupiah. */
  price: number;
  /** What the page says, which for one of them is not the quantity times the price. */
  total: number;
  waitingFor?: string;
}

export const FIRST_INVOICE: SampleId = 'order';
export const WRONG_INVOICE: SampleId = 'furniture';

/** Documents from one issuer share a template. */
const supplier = { senderName: 'Rina Wulandari', issuer: 'PT Sarana Kantor' };

export const SAMPLES: readonly Sample[] = [
  { id: 'order', ...supplier, quantity: 2, price: 13_000_000, total: 26_000_000 },
  { id: 'freight', ...supplier, quantity: 2, price: 2_500_000, total: 5_000_000 },
  { id: 'furniture', ...supplier, quantity: 10, price: 700_000, total: 70_000_000 },
  { id: 'lease', ...supplier, quantity: 12, price: 5_000_000, total: 60_000_000 },
  {
    id: 'cleaning',
    senderName: 'Yusuf Hakim',
    issuer: 'CV Bersih Selalu',
    quantity: 7,
    price: 2_000_000,
    total: 14_000_000
  },
  {
    id: 'training',
    senderName: 'Made Wirawan',
    issuer: 'Akademi Pelita',
    quantity: 9,
    price: 1_000_000,
    total: 9_000_000,
    waitingFor: 'Hendra Gunawan'
  }
];

export const SIGNABLE: readonly string[] = SAMPLES.filter(({ waitingFor }) => !waitingFor).map(
  ({ id }) => id
);

export function practiceDocuments(wording: Strings['samples']): BulkDocument[] {
  const now = new Date();
  return SAMPLES.map(({ id, senderName, waitingFor }, place) => ({
    id,
    senderName,
    title: wording.documents[id].title,
    pageCount: 1,
    canSign: !waitingFor,
    nextSigner: waitingFor ?? null,
    status: 'sent',
    createdAt: now.toISOString(),
    expiresAt: addDays(now, 7 + 3 * place).toISOString(),
    completedAt: null,
    note: null,
    heldUp: null,
    confidential: false,
    canManage: false,
    opened: false,
    signedByMe: false
  }));
}
