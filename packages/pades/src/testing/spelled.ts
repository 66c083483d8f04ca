/** A file with one plain table, from the text of objects 1, 2, 3 and so on. Object 1 is the root. */
export function spelledPdf(objects: string[], trailer = ''): Uint8Array {
  let text = '%PDF-1.4\n';
  const rows = objects.map((object, index) => {
    const row = `${String(text.length).padStart(10, '0')} 00000 n \n`;
    text += `${index + 1} 0 obj\n${object}\nendobj\n`;
    return row;
  });
  const size = objects.length + 1;
  text +=
    `xref\n0 ${size}\n0000000000 65535 f \n${rows.join('')}` +
    `trailer\n<</Root 1 0 R/Size ${size}${trailer}>>\nstartxref\n${text.length}\n%%EOF\n`;
  return new Uint8Array(Buffer.from(text, 'latin1'));
}

export const spelledStream = (data: string, entries = '') =>
  `<<${entries}/Length ${data.length}>>\nstream\n${data}\nendstream`;

/** Catalog, page tree, page and content, as objects 1 to 4, each with any entries given for it. */
export function onePage({
  catalog = '',
  tree = '/MediaBox[0 0 600 800]',
  page = '',
  content = '0.5 g 280 380 40 40 re f'
} = {}): string[] {
  return [
    `<</Type/Catalog/Pages 2 0 R${catalog}>>`,
    `<</Type/Pages/Kids[3 0 R]/Count 1${tree}>>`,
    `<</Type/Page/Parent 2 0 R/Contents 4 0 R/Resources<<>>${page}>>`,
    spelledStream(content)
  ];
}
