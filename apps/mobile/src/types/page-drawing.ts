import type { PageSize } from '@esign/domain';
import type { FileKey } from './files';

export interface PageDrawingProps {
  file: FileKey;
  pages: readonly PageSize[];
  /** Counts from 1. */
  page: number;
  /** The space to fill, which has the page's own proportions. */
  frame: PageSize;
  /** Names what is showing now. Both callbacks must stay the same between renders. */
  onDrawn: (file: FileKey, page: number) => void;
  onFailed: (file: FileKey) => void;
}
