import { v7 } from 'uuid';

/** A UUID that sorts by when it was made, so new rows land at the end of their indexes. */
export const newId = (): string => v7();
