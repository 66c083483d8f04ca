import { pdfWorkersOn } from './pdf-workers';
import { runPdfTask } from './tasks/pdf-tasks';

export const { prepareUpload } = pdfWorkersOn(runPdfTask);
