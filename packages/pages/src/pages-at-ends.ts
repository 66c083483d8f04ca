/** Every page, in order, but for the middle of a file that is too long to look through. */
export function pagesAtEnds(pageCount: number, { first, last }: { first: number; last: number }) {
  return Array.from({ length: pageCount }, (_, index) => index + 1).filter(
    page => page <= first || page > pageCount - last
  );
}
