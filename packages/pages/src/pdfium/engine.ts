import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const MEGABYTE = 1024 * 1024;
const MEMORY_LIMIT = 192 * MEGABYTE;
/** WebAssembly's memory never shrinks, so an engine that grew past this is let go. */
const MEMORY_KEPT = 96 * MEGABYTE;

/** PDFium cannot open the file or one of its pages, or would need too much memory for it. */
export class Undrawable extends Error {
  override name = 'Undrawable';
}

/** One instance of PDFium, with a memory of its own. */
export class Engine {
  /** It was refused memory or it crashed, and nothing that it gives from then on is trusted. */
  isSpoilt = false;

  constructor(readonly api: WrappedPdfiumModule) {}

  /** A view that holds until the next call, which may move the memory. */
  get heap(): Uint8Array {
    return this.api.pdfium.HEAPU8;
  }

  get isReusable(): boolean {
    return !this.isSpoilt && this.heap.length <= MEMORY_KEPT;
  }

  /** Short of memory, PDFium leaves a picture out of the page and says nothing. */
  assertSound(): void {
    if (this.isSpoilt) throw new Undrawable('The page needs too much memory');
  }

  withMemory<Result>(size: number, use: (address: number) => Result): Result {
    const { malloc, free } = this.api.pdfium.wasmExports;
    const address = malloc(size);
    this.assertSound();
    try {
      return use(address);
    } finally {
      free(address);
    }
  }

  floats(address: number, count: number): Float32Array {
    return this.api.pdfium.HEAPF32.subarray(address / 4, address / 4 + count);
  }
}

let compiled: Promise<WebAssembly.Module> | undefined;
let current: Promise<Engine> | undefined;

/** This thread's engine, started on first use. */
export async function loadEngine(): Promise<Engine> {
  const loading = (current ??= startEngine());
  const engine = await loading;
  if (engine.isReusable) return engine;
  if (current === loading) current = undefined;
  return loadEngine();
}

async function startEngine(): Promise<Engine> {
  const path = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
  compiled ??= readFile(path).then(bytes => WebAssembly.compile(bytes));
  const [{ init }, code] = await Promise.all([import('@embedpdf/pdfium'), compiled]);
  const engine: Engine = new Engine(
    await init({
      printErr: () => {},
      // A thread's resource limits leave WebAssembly out, so the limit goes where it asks for more.
      instantiateWasm(imports, receive) {
        const grow = imports.env?.emscripten_resize_heap as (size: number) => boolean;
        const growWithinLimit = (size: number) => {
          const hasGrown = size >>> 0 <= MEMORY_LIMIT && grow(size);
          engine.isSpoilt ||= !hasGrown;
          return hasGrown;
        };
        const env = { ...imports.env, emscripten_resize_heap: growWithinLimit };
        const instance = new WebAssembly.Instance(code, { ...imports, env });
        receive(instance);
        return instance.exports;
      }
    })
  );
  engine.api.PDFiumExt_Init();
  return engine;
}
