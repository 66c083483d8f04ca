export { Undrawable } from './pdfium/engine';
export { withPdf, type Pdf, type Raster } from './pdfium/pdf';
export { pageText, pageWords, type Word } from './pdfium/text';
export { pagePicture, type Picture, type PictureRequest } from './picture';
export type { Placed } from './placing/board';
export { nameKey } from './placing/names';
export { placeMarks, type Marks, type MarksRequest } from './placing/place-marks';
export { signatureBlockNames } from './placing/signature-block';
export { contentAreas, hidesContent } from './space/content';
