import type { PageSize } from '@esign/domain';
import { readFlatPage } from '../reading/pages';
import type { Page } from '../reading/pages';
import type { PdfFile } from '../reading/pdf-file';
import { dictOf } from '../syntax/objects';

const ADDED_PAGE_KEY = 'XXeSignAddedPage';

/** Puts a blank page at the end of a tidied page tree, for what found no room on the others. */
export function addBlankPage(file: PdfFile, { width, height }: PageSize): Page {
  const root = file.catalog.get('Pages') ?? null;
  const kids = file.array(file.dict(root)?.get('Kids'));
  const page = dictOf({
    Type: 'Page',
    Parent: root,
    MediaBox: [0, 0, width, height],
    Resources: new Map(),
    [ADDED_PAGE_KEY]: true
  });
  kids.push(file.add(page));
  file.dict(root)?.set('Count', kids.length);
  return readFlatPage(file, kids.length);
}

export const wasAdded = ({ dict }: Page) => dict.has(ADDED_PAGE_KEY);
