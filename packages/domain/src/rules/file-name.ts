/** Leaves room for the suffix within the 255 bytes that file systems allow. */
const NAME_CHARACTERS = 60;

/** What some file system refuses, or what means something in a header or a `file:` address. */
const UNSAFE = /[\p{C}\\/:*?"<>|%;#[\]{}^`\s]+/gu;

/** A title as a file name that names no folder, on any system. */
export function pdfFileName(title: string, suffix = ''): string {
  const words = title.replace(/\.pdf$/i, '').replace(UNSAFE, ' ');
  const name = [...words].slice(0, NAME_CHARACTERS).join('');
  return `${name.replace(/\.{2,}/g, '.').replace(/^[. ]+|[. ]+$/g, '') || 'document'}${suffix}.pdf`;
}
