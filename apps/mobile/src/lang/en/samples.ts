/** The tutorial's practice documents. Their amounts are in its `practice/documents.ts`. */
export const samples = {
  to: 'To',
  item: 'For',
  total: 'Total',
  inWords: 'In words',
  signHere: 'Approved by',
  wrongTotal: 'This total is ten times too high',
  documents: {
    order: {
      title: 'Invoice: laptops',
      kind: 'Invoice',
      item: 'laptops',
      inWords: 'Twenty-six million rupiah'
    },
    freight: {
      title: 'Invoice: freight',
      kind: 'Invoice',
      item: 'truckloads',
      inWords: 'Five million rupiah'
    },
    furniture: {
      title: 'Invoice: furniture',
      kind: 'Invoice',
      item: 'chairs',
      inWords: 'Seven million rupiah'
    },
    lease: {
      title: 'Invoice: office lease',
      kind: 'Invoice',
      item: 'months',
      inWords: 'Sixty million rupiah'
    },
    cleaning: {
      title: 'Cleaning contract',
      kind: 'Contract',
      item: 'months',
      inWords: 'Fourteen million rupiah'
    },
    training: {
      title: 'Training budget',
      kind: 'Budget',
      item: 'seats',
      inWords: 'Nine million rupiah'
    }
  }
};
