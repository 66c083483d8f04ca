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
let renderer: ReturnType<typeof fetchRenderer> | undefined;
let failures = 0;

async function fetchRenderer() {
  // The browser and pdf.js both remember a failure, so each new try needs new addresses.
  const addressOf = (file: string) => `${ASSETS}${file}?try=${failures}`;
  const address = addressOf('pdf.js');
  const pdfjs: typeof PdfJs = await import(/* @metro-ignore */ address);
  pdfjs.GlobalWorkerOptions.workerSrc = addressOf('pdf.worker.js');
  const worker = new pdfjs.PDFWorker();
  await worker.promise;
  return { pdfjs, worker };
}

/** Fetches the library and starts its worker, unless that is done or under way. */
export function startRenderer() {
  return (renderer ??= fetchRenderer().catch((error: unknown) => {
    renderer = undefined;
    failures += 1;
    throw error;
  }));
}

async function startLoading(file: FileKey) {
  const [{ pdfjs, worker }, blob] = await Promise.all([startRenderer(), fileBlob(file)]);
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
