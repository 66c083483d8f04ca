import type { Page } from '../reading/pages';
import type { PdfFile } from '../reading/pdf-file';
import { dictOf, PdfReal } from '../syntax/objects';
import type { PdfRef, PdfValue } from '../syntax/objects';

/**
 * Rebuilds the page tree as one list of self-contained pages, each with the geometry that was
 * shown to the sender, so that no viewer can read it differently.
 */
export function tidyPages(file: PdfFile, pages: Page[]): Page[] {
  const kids: PdfValue[] = [];
  const root = file.add(dictOf({ Type: 'Pages', Count: pages.length, Kids: kids }));
  file.catalog.set('Pages', root);
  const inheritedResources = new Map<PdfValue, PdfRef>();

  return pages.map(page => {
    const { attributes, frame, media } = page;
    const dict = page.ref ? page.dict : new Map(page.dict);
    const ref = page.ref ?? file.add(dict);
    kids.push(ref);

    if (file.resolve(dict.get('Resources')) === null) {
      const resources = attributes.get('Resources') ?? new Map();
      const shared = inheritedResources.get(resources) ?? file.indirect(resources);
      inheritedResources.set(resources, shared);
      dict.set('Resources', shared);
    }
    dict.set('Type', 'Page').set('Parent', root);
    dict.set('MediaBox', media.map(unrounded));
    if (attributes.has('CropBox')) dict.set('CropBox', frame.visible.map(unrounded));
    if (attributes.has('Rotate')) dict.set('Rotate', frame.rotation);

    if (dict.has('Annots')) {
      const annotations = file
        .array(dict.get('Annots'))
        .filter(item => file.dict(item)?.has('Rect'));
      dict.set(
        'Annots',
        annotations.map(annotation => file.indirect(annotation))
      );
    }
    return { ...page, ref, dict };
  });
}

/** Even a millionth of a point can move a page's text by a pixel. Smaller would need an exponent. */
const unrounded = (coordinate: number) =>
  Math.abs(coordinate) < 1e-6 ? 0 : new PdfReal(String(coordinate));
