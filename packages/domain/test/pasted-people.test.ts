import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isPlausibleNationalId, readPastedPeople } from '../src';

const read = (text: string) =>
  readPastedPeople(text).map(({ fullName, email, problem }) => problem ?? `${fullName}=${email}`);

it.each([
  ['a spreadsheet', 'Budi Santoso\tbudi@a.co.id\r\nDewi\tDewi@B.com \r\n\t\r\n'],
  ['the email first', 'budi@a.co.id\tBudi Santoso\ndewi@b.com\tDewi'],
  [
    'other columns',
    '1\tK-01\tBudi Santoso\tHRD\tbudi@a.co.id\n2\tK-02\tDewi\tGA\tdewi@b.com\t0812'
  ],
  [
    'a title and headings',
    'Daftar nama dan email\t\t\n\t\t\nNama Perusahaan\tNama Lengkap\tE-mail\nPT A\tBudi Santoso\tbudi@a.co.id\nPT B\tDewi\tdewi@b.com'
  ],
  ['a wrapped cell', '"Budi\nSantoso"\tbudi@a.co.id\nDewi\u00a0\t\u200bdewi@b.com'],
  ['a name in parts', 'Last Name,First Name,Email\nSantoso,Budi,budi@a.co.id\n,Dewi,dewi@b.com'],
  ['CSV', '\ufeffsep=;\n"Name";"Email"\n"Budi Santoso";"budi@a.co.id"\n"Dewi";"dewi@b.com"'],
  ['CSV without headings', '1,Budi Santoso,budi@a.co.id,0812\n2,"Dewi","dewi@b.com",'],
  [
    'a Markdown table',
    '| Name | Email |\n|---|---|\n| Budi Santoso | budi@a.co.id |\n| Dewi | dewi@b.com |'
  ],
  ['Gmail', 'Budi Santoso <budi@a.co.id>, "Dewi" <dewi@b.com>, '],
  ['Gmail’s details', 'to:\tBudi Santoso <budi@a.co.id>,\nDewi <dewi@b.com>'],
  ['Outlook', "To: 'Budi Santoso' <budi@a.co.id<mailto:budi@a.co.id>>; Dewi [mailto:dewi@b.com]"],
  [
    'Outlook’s contacts',
    'Budi Santoso (budi@a.co.id) <budi@a.co.id>; Dewi (Dewi@b.com) <dewi@b.com>'
  ],
  ['a chat', '1. Budi Santoso - budi@a.co.id.\n• Dewi: dewi@b.com, 0812 3456'],
  ['typing', 'Budi Santoso budi@a.co.id\ndewi@b.com, Dewi']
])('reads %s', (_, text) => {
  expect(read(text)).toEqual(['Budi Santoso=budi@a.co.id', 'Dewi=dewi@b.com']);
});

it.each([
  ['Ir. Budi Santoso, S.H., M.H., budi@a.id', ['Ir. Budi Santoso, S.H., M.H.=budi@a.id']],
  ['Santoso, Budi <b@a.id>; Nur’aini <nur@a.id>', ['Santoso, Budi=b@a.id', 'Nur’aini=nur@a.id']],
  ["Sean O'Brien,sean.o'brien+x@a.id", ["Sean O'Brien=sean.o'brien+x@a.id"]],
  ['budi santoso,bs@a.id', ['budi santoso=bs@a.id']],
  ['Budi, budi@pt-maju.co. id', ['bad_email']],
  ['Budi\tbudi@pt-maju.co. id', ['bad_email']],
  ['Budi budi@pt-maju.co,id', ['bad_email']],
  ['Budi budi@pt-maju.co .id', ['bad_email']],
  ['Dewi, dewi. lestari@pt-maju.co.id', ['bad_email']],
  ['Dewi, dewi lestari@pt-maju.co.id', ['bad_email']],
  ['Dewi\tdewi lestari@pt-maju.co.id', ['bad_email']],
  ['John Doe john,doe@gmail.com', ['bad_email']],
  ['Budi\tb@a.id\tatasan@a.id', ['several_emails']],
  ['Name,Email\nJohn Doe,john,doe@gmail.com', ['bad_email']],
  ['a@a.id, b@a.id', ['no_name', 'no_name']],
  ['Budi Santoso', ['no_email']],
  ['Budi b@a.id\nBudi S B@a.id', ['Budi=b@a.id', 'repeated']]
])('guesses nothing in %j', (text, expected) => {
  expect(read(text)).toEqual(expected);
});

it('never pairs a name with another line’s address', () => {
  const name = fc.constantFrom('Budi', 'I Made Wirawan', 'Nguyễn Thị Hoa', 'Dr. Sri, M.Si.', '');
  const layout = fc.constantFrom('N\tE', 'E\tN', '7\tN\t0812\tE', 'N <E>;', '"N",E', 'N;E', 'N, E');
  fc.assert(
    fc.property(fc.array(fc.tuple(name, layout), { maxLength: 8 }), people => {
      const lines = people.map(([name, layout], n) =>
        layout.replace(/[NE]/g, part => (part === 'N' ? name : `p${n}@a.id`))
      );
      const expected = people.map(([name], n) => (name ? `${name}=p${n}@a.id` : 'no_name'));
      expect(read(lines.join('\n'))).toEqual(expected);
    }),
    { seed: 13, numRuns: 300 }
  );
});

it('tells a number that can be a national ID from one that cannot', () => {
  const possible = ['3273016902000123', '9701017112850002'];
  const impossible = [
    '0000000000000000',
    '1234567890123456',
    '3171013002900001',
    '3171010101900000'
  ];
  expect([...possible, ...impossible].filter(isPlausibleNationalId)).toEqual(possible);
});
