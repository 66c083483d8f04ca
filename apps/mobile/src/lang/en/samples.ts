/** The tutorial's practice documents. `lines` name the amounts that `practice-documents` holds. */
export const samples = {
  to: 'To',
  total: 'Total',
  inWords: 'In words',
  signHere: 'Approved by',
  wrongTotal: 'This total is ten times too high',
  documents: {
    order: {
      title: 'Purchase order: laptops',
      kind: 'Purchase order',
      lines: ['Laptop, 14 inch', 'Docking station'],
      inWords: 'Twenty-six million rupiah'
    },
    freight: {
      title: 'Invoice: freight',
      kind: 'Invoice',
      lines: ['Trucking to Surabaya', 'Warehouse, per week'],
      inWords: 'Five million rupiah'
    },
    furniture: {
      title: 'Invoice: furniture',
      kind: 'Invoice',
      lines: ['Office chair', 'Work desk'],
      inWords: 'Seven million rupiah'
    },
    lease: {
      title: 'Office lease renewal',
      kind: 'Lease',
      lines: ['Rent, per month', 'Deposit'],
      inWords: 'Sixty-five million rupiah'
    },
    cleaning: {
      title: 'Cleaning contract',
      kind: 'Contract',
      lines: ['Cleaning, per month', 'Window washing'],
      inWords: 'Fourteen million rupiah'
    },
    training: {
      title: 'Training budget',
      kind: 'Budget',
      lines: ['Course seat', 'Meeting room, per day'],
      inWords: 'Nine million rupiah'
    }
  }
};
