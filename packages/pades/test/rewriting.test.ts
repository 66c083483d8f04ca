import { describe, expect, test } from 'vitest';
import { onePage, spelledPdf, spelledStream } from '../src/testing/spelled';
import { textOf } from './awkward-files';
import { prepareAccepted } from './signing-support';

const rewritten = async (upload: Uint8Array) => textOf((await prepareAccepted(upload)).bytes);

test('a page keeps every decimal of its size', async () => {
  const box = '[0 0 594.174757 768.932039]';
  expect(await rewritten(spelledPdf(onePage({ tree: `/MediaBox${box}` })))).toContain(box);
});

test('a last revision that has lost its startxref still counts', async () => {
  const first = textOf(spelledPdf(onePage({ content: '(old) Tj' })));
  const update = `4 0 obj\n${spelledStream('(new) Tj')}\nendobj\ntrailer\n<</Root 1 0 R>>\n%%EOF`;
  expect(await rewritten(Buffer.from(first + update, 'latin1'))).toContain('(new) Tj');
});

test('a chain of more objects than are kept in memory is written out whole', async () => {
  const links = Array.from(
    { length: 25_000 },
    (_, n) => `<</Link ${n}/Next ${n + 6} 0 R/Pg 3 0 R>>`
  );
  const text = await rewritten(spelledPdf([...onePage({ catalog: '/Chain 5 0 R' }), ...links]));
  expect(new Set(text.match(/\/Link \d+/g)).size).toBe(links.length);
  expect(text.match(/\/Next \d+ 0 R/g)).toHaveLength(links.length - 1);
});

describe('XMP metadata', () => {
  const OPENING = '<x:xmpmeta xmlns:x="adobe:ns:meta/">';
  const rdf = (inside: string) =>
    `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">${inside}</rdf:RDF>`;
  const sound = rdf('<rdf:Description rdf:about="kept"/>');
  const after = (xml: string) =>
    rewritten(spelledPdf([...onePage({ catalog: '/Metadata 5 0 R' }), spelledStream(xml)]));

  test.each([
    ['as it should be', `${OPENING}${sound}</x:xmpmeta>`],
    ['with no outer element', sound],
    ['in UTF-16', `\xff\xfe${`${OPENING}${sound}</x:xmpmeta>`.replace(/./g, '$&\0')}`],
    ['in UTF-32', sound.replace(/./g, '\0\0\0$&')],
    ['with the older one', `<x:xapmeta xmlns:x="adobe:ns:meta/">${sound}</x:xapmeta>`]
  ])('ends up inside xmpmeta when it comes %s', async (_, xml) => {
    expect(await after(xml)).toContain(`${OPENING}${sound}</x:xmpmeta>`);
  });

  test.each([
    ['a bare ampersand', 'R&D'],
    ['an undeclared prefix', '<dc:title/>']
  ])('is dropped when it has %s', async (_, inside) => {
    expect(await after(`${OPENING}${rdf(inside)}</x:xmpmeta>`)).not.toContain('/Metadata');
  });
});
