export { acceptPdf, preparePdf, type AcceptedPdf } from './prepare';
export { findQr, withoutQr } from './sent-file';
export { declaredObjects } from '../reading/cross-reference';
export { refusalFrom } from '../reading/refusal';
