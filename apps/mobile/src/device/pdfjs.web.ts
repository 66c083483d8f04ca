import type * as PdfJs from 'pdfjs-dist';
import type { FileKey } from '@/types/files';
import { fileBlob } from './files.web';

/** Filled by scripts/copy-pdfjs.js. */
const ASSETS = '/pdfjs/';
/** Long enough to turn a page without opening the file again. */
const LINGER_MS = 2000;

interface OpenPdf {
  task: Promise<PdfJs.PDFDocumentLoadingTask>;
  users: number;
}

const openPdfs = new Map<FileKey, OpenPdf>();
let worker: PdfJs.PDFWorker | undefined;
let failedImports = 0;

async function importLibrary(): Promise<typeof PdfJs> {
  // A browser remembers that an import failed, so each new try needs a new address.
  const address = `${ASSETS}pdf.js?try=${failedImports}`;
  try {
    return await import(/* @metro-ignore */ address);
  } catch (error) {
    failedImports += 1;
    throw error;
  }
}

/** Fetches the library and starts its worker, the first time. */
export async function startRenderer() {
  const pdfjs = await importLibrary();
  pdfjs.GlobalWorkerOptions.workerSrc = `${ASSETS}pdf.worker.js`;
  worker ??= new pdfjs.PDFWorker();
  return pdfjs;
}

async function startLoading(file: FileKey) {
  const [pdfjs, blob] = await Promise.all([startRenderer(), fileBlob(file)]);
  return pdfjs.getDocument({
    data: await blob.arrayBuffer(),
    worker,
    cMapUrl: `${ASSETS}cmaps/`,
    iccUrl: `${ASSETS}iccs/`,
    standardFontDataUrl: `${ASSETS}standard_fonts/`,
    wasmUrl: `${ASSETS}wasm/`
  });
}

/** Opens a file once for all of its pages that are showing. Call `release` when done. */
export function borrowPdf(file: FileKey) {
  const open = openPdfs.get(file) ?? { task: startLoading(file), users: 0 };
  openPdfs.set(file, open);
  open.users += 1;

  const close = () => {
    if (openPdfs.get(file) !== open) return;
    openPdfs.delete(file);
    // A failure to open has already reached the page that asked.
    open.task.then(task => task.destroy()).catch(() => undefined);
  };
  const pdf = open.task.then(task => task.promise);
  pdf.catch(close);

  return {
    pdf,
    release() {
      open.users -= 1;
      setTimeout(() => open.users === 0 && close(), LINGER_MS);
    }
  };
}
