import type { ErrorDefinitions } from './definition';

export const pageErrors = {
  page_not_drawn: {
    status: 422,
    en: 'This page is too complex or too damaged to be shown. Try again, or download the PDF to read it.',
    id: 'Halaman ini terlalu rumit atau rusak untuk ditampilkan. Coba lagi, atau unduh PDF-nya untuk membaca.'
  }
} satisfies ErrorDefinitions;
