import type { PageSize } from '@esign/domain';
import { heightOf, widthOf, type Rect } from '../rect';
import { loadEngine, Undrawable, type Engine } from './engine';

const OPAQUE_BITMAP = 3;
const WITH_ANNOTATIONS = 0x01;
const RED_FIRST = 0x10;
const FILE_ACCESS_BYTES = 12;

/** Four bytes a pixel: red, green, blue and 255. */
export interface Raster extends PageSize {
  pixels: Uint8Array;
}

/** The whole page's size in pixels, and the part of that which is wanted. */
export interface View extends PageSize {
  region?: Rect;
}

/** An open file. Pages count from 1, and one is loaded at a time. */
export class Pdf {
  readonly pageCount: number;
  private loaded: { number: number; handle: number; text?: number } | undefined;

  constructor(
    readonly engine: Engine,
    readonly handle: number,
    readonly form: number
  ) {
    this.pageCount = engine.api.FPDF_GetPageCount(handle);
  }

  /** PDFium's handle for a page, which holds until another page is asked for. */
  page(number: number): number {
    if (this.loaded?.number === number) return this.loaded.handle;
    this.closePage();
    const handle = this.engine.api.FPDF_LoadPage(this.handle, number - 1);
    if (!handle) throw new Undrawable(`Page ${number} cannot be read`);
    this.engine.api.FORM_OnAfterLoadPage(handle, this.form);
    this.loaded = { number, handle };
    return handle;
  }

  /** The same for the page's text. */
  text(number: number): number {
    const page = this.page(number);
    return (this.loaded!.text ??= this.engine.api.FPDFText_LoadPage(page));
  }

  closePage(): void {
    if (!this.loaded) return;
    if (this.loaded.text) this.engine.api.FPDFText_ClosePage(this.loaded.text);
    this.engine.api.FORM_OnBeforeClosePage(this.loaded.handle, this.form);
    this.engine.api.FPDF_ClosePage(this.loaded.handle);
    this.loaded = undefined;
  }

  /** Cropped and rotated, in the page's own units: PDFium takes no notice of a user unit. */
  size(number: number): PageSize {
    const page = this.page(number);
    const { api } = this.engine;
    return { width: api.FPDF_GetPageWidthF(page), height: api.FPDF_GetPageHeightF(page) };
  }

  /** Draws a page with its comments, form values and signatures. The pixels are only lent. */
  draw<Result>(number: number, view: View, use: (raster: Raster) => Result): Result {
    const { engine } = this;
    const page = this.page(number);
    const region = view.region ?? { left: 0, top: 0, right: view.width, bottom: view.height };
    const [width, height] = [widthOf(region), heightOf(region)];
    const length = width * height * 4;
    const flags = WITH_ANNOTATIONS | RED_FIRST;
    const placement = [-region.left, -region.top, view.width, view.height, 0, flags] as const;

    return engine.withMemory(length, address => {
      engine.heap.fill(255, address, address + length);
      const { api } = engine;
      const bitmap = api.FPDFBitmap_CreateEx(width, height, OPAQUE_BITMAP, address, width * 4);
      if (!bitmap) throw new Undrawable(`There is no picture of ${width} by ${height} pixels`);
      api.FPDF_RenderPageBitmap(bitmap, page, ...placement);
      api.FPDF_FFLDraw(this.form, bitmap, page, ...placement);
      api.FPDFBitmap_Destroy(bitmap);
      engine.assertSound();
      return use({ width, height, pixels: engine.heap.subarray(address, address + length) });
    });
  }
}

/** A file that is read in parts, as PDFium asks for them. */
export interface FileParts {
  length: number;
  /** Fills `target` with the bytes from `start` on. */
  read(target: Uint8Array, start: number): void;
}

/** Opens a file for as long as `use` takes. */
export async function withPdf<Result>(
  file: Uint8Array | FileParts,
  use: (pdf: Pdf) => Result | Promise<Result>
): Promise<Result> {
  const engine = await loadEngine();
  const closers: (() => void)[] = [];
  try {
    return await use(open(engine, file, close => closers.unshift(close)));
  } catch (error) {
    engine.isSpoilt ||= error instanceof WebAssembly.RuntimeError;
    throw engine.isSpoilt ? new Undrawable('PDFium gave up', { cause: error }) : error;
  } finally {
    if (!engine.isSpoilt) for (const close of closers) close();
  }
}

function open(
  engine: Engine,
  file: Uint8Array | FileParts,
  onClose: (close: () => void) => void
): Pdf {
  const { api } = engine;
  const { addFunction, removeFunction, wasmExports } = api.pdfium;

  const readPart = addFunction((_: number, start: number, address: number, length: number) => {
    if ('read' in file) file.read(engine.heap.subarray(address, address + length), start);
    else engine.heap.set(file.subarray(start, start + length), address);
    return 1;
  }, 'iiiii');
  onClose(() => removeFunction(readPart));
  const fileAccess = wasmExports.malloc(FILE_ACCESS_BYTES);
  onClose(() => wasmExports.free(fileAccess));
  api.pdfium.HEAPU32.set([file.length, readPart, 0], fileAccess / 4);

  const handle = api.FPDF_LoadCustomDocument(fileAccess, '');
  if (!handle)
    throw new Undrawable(`PDFium refused the file with error ${api.FPDF_GetLastError()}`);
  onClose(() => api.FPDF_CloseDocument(handle));

  // Fields and signatures are drawn only through a form environment.
  const formInfo = api.PDFiumExt_OpenFormFillInfo();
  onClose(() => api.PDFiumExt_CloseFormFillInfo(formInfo));
  const form = api.PDFiumExt_InitFormFillEnvironment(handle, formInfo);
  onClose(() => api.PDFiumExt_ExitFormFillEnvironment(form));

  const pdf = new Pdf(engine, handle, form);
  onClose(() => pdf.closePage());
  return pdf;
}
