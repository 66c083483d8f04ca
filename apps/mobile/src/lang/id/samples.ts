import type { samples as english } from '../en/samples';

export const samples: typeof english = {
  to: 'Kepada',
  item: 'Uraian',
  total: 'Total',
  inWords: 'Terbilang',
  signHere: 'Disetujui oleh',
  wrongTotal: 'Total ini sepuluh kali lipat dari seharusnya',
  documents: {
    order: {
      title: 'Faktur laptop',
      kind: 'Faktur',
      item: 'laptop',
      inWords: 'Dua puluh enam juta rupiah'
    },
    freight: {
      title: 'Faktur ekspedisi',
      kind: 'Faktur',
      item: 'truk',
      inWords: 'Lima juta rupiah'
    },
    furniture: {
      title: 'Faktur mebel kantor',
      kind: 'Faktur',
      item: 'kursi',
      inWords: 'Tujuh juta rupiah'
    },
    lease: {
      title: 'Faktur sewa kantor',
      kind: 'Faktur',
      item: 'bulan',
      inWords: 'Enam puluh juta rupiah'
    },
    cleaning: {
      title: 'Kontrak kebersihan',
      kind: 'Kontrak',
      item: 'bulan',
      inWords: 'Empat belas juta rupiah'
    },
    training: {
      title: 'Anggaran pelatihan',
      kind: 'Anggaran',
      item: 'peserta',
      inWords: 'Sembilan juta rupiah'
    }
  }
};
