import type { samples as english } from '../en/samples';

export const samples: typeof english = {
  to: 'Kepada',
  total: 'Total',
  inWords: 'Terbilang',
  signHere: 'Disetujui oleh',
  wrongTotal: 'Total ini sepuluh kali lipat dari seharusnya',
  documents: {
    order: {
      title: 'Pesanan laptop',
      kind: 'Pesanan',
      lines: ['Laptop 14 inci', 'Docking station'],
      inWords: 'Dua puluh enam juta rupiah'
    },
    freight: {
      title: 'Faktur ekspedisi',
      kind: 'Faktur',
      lines: ['Angkutan ke Surabaya', 'Gudang, per minggu'],
      inWords: 'Lima juta rupiah'
    },
    furniture: {
      title: 'Faktur mebel kantor',
      kind: 'Faktur',
      lines: ['Kursi kantor', 'Meja kerja'],
      inWords: 'Tujuh juta rupiah'
    },
    lease: {
      title: 'Perpanjangan sewa',
      kind: 'Sewa',
      lines: ['Sewa, per bulan', 'Uang jaminan'],
      inWords: 'Enam puluh lima juta rupiah'
    },
    cleaning: {
      title: 'Kontrak kebersihan',
      kind: 'Kontrak',
      lines: ['Kebersihan, per bulan', 'Cuci kaca'],
      inWords: 'Empat belas juta rupiah'
    },
    training: {
      title: 'Anggaran pelatihan',
      kind: 'Anggaran',
      lines: ['Peserta kursus', 'Ruang rapat, per hari'],
      inWords: 'Sembilan juta rupiah'
    }
  }
};
