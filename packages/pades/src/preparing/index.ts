export { acceptPdf, preparePdf, type AcceptedPdf } from './prepare';
export { findQr, withoutQr } from './sent-file';
