import type { RenderTask } from 'pdfjs-dist';
import { useEffect, useRef } from 'react';
import type { PageDrawingProps } from '@/types/page-drawing';
import { borrowPdf, startRenderer } from './pdfjs.web';

/** Spares the first page the wait for its renderer. After a failure, that page tries again. */
export const prepareToDraw = () => void startRenderer().catch(() => undefined);

/** Under what a phone's browser allows one canvas. */
const MAX_PIXELS = 12_000_000;

export function PageDrawing({ file, page, frame, onDrawn, onFailed }: PageDrawingProps) {
  const holder = useRef<HTMLDivElement>(null);
  const { width, height } = frame;

  useEffect(() => {
    const { pdf, release } = borrowPdf(file);
    let wanted = true;
    let rendering: RenderTask | undefined;

    // The old canvas stays, stretched, until the new one is complete.
    async function draw() {
      const source = await (await pdf).getPage(page);
      if (!wanted) return;
      const density = Math.min(window.devicePixelRatio, Math.sqrt(MAX_PIXELS / (width * height)));
      const viewport = source.getViewport({
        scale: Math.round(width * density) / source.getViewport({ scale: 1 }).width
      });
      const canvas = document.createElement('canvas');
      canvas.width = Math.round(viewport.width);
      canvas.height = Math.round(viewport.height);
      canvas.style.cssText = 'display: block; width: 100%; height: 100%';
      rendering = source.render({ canvas, viewport });
      await rendering.promise.finally(() => source.cleanup());
      if (!wanted) return;
      holder.current?.replaceChildren(canvas);
      onDrawn(file, page);
    }

    draw().catch(() => wanted && onFailed(file));
    return () => {
      wanted = false;
      rendering?.cancel();
      release();
    };
  }, [file, page, width, height, onDrawn, onFailed]);

  return <div ref={holder} style={{ width, height }} />;
}
