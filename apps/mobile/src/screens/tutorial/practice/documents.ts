import type { Strings } from '@/lang';
import type { BulkDocument } from '@/screens/bulk-sign/selection';

type SampleId = keyof Strings['samples']['documents'];

interface Sample {
  id: SampleId;
  senderName: string;
  issuer: string;
  number: string;
  /** Quantity and unit price, in rupiah. */
  lines: [number, number][];
  /** What the page says, which for one of them is not the sum of its lines. */
  total: number;
  waitingFor?: string;
}

export const RIGHT_INVOICE: SampleId = 'freight';
export const WRONG_INVOICE: SampleId = 'furniture';

export const SAMPLES: readonly Sample[] = [
  {
    id: 'order',
    senderName: 'Yusuf Hakim',
    issuer: 'Toko Cahaya Komputer',
    number: 'PO-0231',
    lines: [
      [2, 11_500_000],
      [2, 1_500_000]
    ],
    total: 26_000_000
  },
  {
    id: 'freight',
    senderName: 'Rina Wulandari',
    issuer: 'PT Lintas Samudra',
    number: 'INV-0412',
    lines: [
      [2, 1_800_000],
      [2, 700_000]
    ],
    total: 5_000_000
  },
  {
    id: 'furniture',
    senderName: 'Rina Wulandari',
    issuer: 'CV Mebel Jati Asri',
    number: 'INV-0417',
    lines: [
      [10, 450_000],
      [2, 1_250_000]
    ],
    total: 70_000_000
  },
  {
    id: 'lease',
    senderName: 'Made Wirawan',
    issuer: 'PT Graha Cempaka',
    number: 'SW-0088',
    lines: [
      [12, 5_000_000],
      [1, 5_000_000]
    ],
    total: 65_000_000
  },
  {
    id: 'cleaning',
    senderName: 'Yusuf Hakim',
    issuer: 'CV Bersih Selalu',
    number: 'KT-0145',
    lines: [
      [6, 2_000_000],
      [2, 1_000_000]
    ],
    total: 14_000_000
  },
  {
    id: 'training',
    senderName: 'Made Wirawan',
    issuer: 'Akademi Pelita',
    number: 'AG-0019',
    lines: [
      [8, 1_000_000],
      [2, 500_000]
    ],
    total: 9_000_000,
    waitingFor: 'Hendra Gunawan'
  }
];

export function practiceDocuments(wording: Strings['samples']): BulkDocument[] {
  return SAMPLES.map(({ id, senderName, waitingFor }) => ({
    id,
    senderName,
    title: wording.documents[id].title,
    pageCount: 1,
    canSign: !waitingFor,
    nextSigner: waitingFor ?? null
  }));
}
