import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  emailInput,
  errorMessage,
  ERRORS,
  fieldMessage,
  foldForSearch,
  isPasswordOverdue,
  maskNationalId,
  nameInput,
  nationalIdInput,
  newDocumentRequest,
  otpCodeInput,
  phoneInput,
  tidyLine,
  unmetPasswordRules
} from '../src';

const problemOf = (schema, value) => schema.safeParse(value).error?.issues[0].message;

describe('phone numbers', () => {
  test.each([
    '081234567890',
    '0812-3456-7890',
    '0812.3456.7890',
    '(0812) 3456 7890',
    '81234567890',
    '6281234567890',
    '+62 812-3456-7890',
    '+62 0812 3456 7890',
    '(+62) 812 3456 7890',
    '+62 (0) 812 3456 7890',
    '\u202a+62\u00a0812\u20113456\u20117890\u202c',
    '＋６２８１２３４５６７８９０'
  ])('%s is one Indonesian number', typed => {
    expect(phoneInput.parse(typed)).toBe('+6281234567890');
  });

  test('a number that names its country keeps it', () => {
    expect(phoneInput.parse('+65 9123 4567')).toBe('+6591234567');
  });

  test.each(['', '0812', 'call 081234567890', '0812345678901234567890'])(
    '"%s" is refused',
    typed => {
      expect(problemOf(phoneInput, typed)).toBe('phone_invalid');
    }
  );
});

describe('national IDs', () => {
  const digits = length =>
    fc.array(fc.integer({ min: 0, max: 9 }), { minLength: length, maxLength: length });
  const gaps = fc.array(fc.constantFrom('', ' ', '.', '-', '\u00a0', '–', '\t'), {
    minLength: 16,
    maxLength: 16
  });

  test('16 digits are the same however they are grouped', () => {
    fc.assert(
      fc.property(digits(16), gaps, (id, gap) => {
        expect(nationalIdInput.parse(id.map((digit, at) => digit + gap[at]).join(''))).toBe(
          id.join('')
        );
      }),
      { seed: 1 }
    );
  });

  test.each(['317101010190001', '31710101019000011', '317101010190000O', '3.17101E+15'])(
    '%s is refused',
    typed => {
      expect(problemOf(nationalIdInput, typed)).toBe('national_id_invalid');
    }
  );

  test('only the last four digits show', () => {
    expect(maskNationalId('3171010101900001')).toBe('••••••••••••0001');
  });
});

describe('text', () => {
  test('an email ignores case and surrounding space', () => {
    expect(emailInput.parse(' Legal@Example.CO.ID\n')).toBe('legal@example.co.id');
  });

  test('an email cannot carry a second header or address', () => {
    expect(problemOf(emailInput, 'a@example.com\r\nBcc: b@example.com')).toBe('email_invalid');
    expect(problemOf(emailInput, 'a@example.com,b@example.com')).toBe('email_invalid');
  });

  test('a name is composed and single-spaced', () => {
    expect(nameInput.parse('  Jose\u0301 \t Dvor\u030ca\u0301k\u200b')).toBe('José Dvořák');
  });

  test('a tidy line has no control characters and stays as it is', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), text => {
        expect(tidyLine(text)).not.toMatch(/\p{Cc}/u);
        expect(tidyLine(tidyLine(text))).toBe(tidyLine(text));
      }),
      { seed: 2 }
    );
  });

  test('search ignores case and accents', () => {
    expect(foldForSearch('NGUYỄN  Đức')).toBe('nguyen duc');
  });

  test('a pasted code may hold spaces', () => {
    expect(otpCodeInput.parse(' 012 345 ')).toBe('012345');
  });
});

describe('passwords', () => {
  test.each([
    ['Demo-2027!', []],
    ['Ab-1234', ['length']],
    ['demo-2027!', ['upperCase']],
    ['Demo-demo!', ['digit']],
    ['Demo 2027', ['symbol']],
    ['Éléphant9€', []]
  ])('%s lacks %j', (password, unmet) => {
    expect(unmetPasswordRules(password)).toEqual(unmet);
  });

  test('one is overdue at exactly 180 days', () => {
    const changedAt = new Date('2027-01-01T00:00:00Z');
    expect(isPasswordOverdue(changedAt, new Date('2027-06-29T23:59:59Z'))).toBe(false);
    expect(isPasswordOverdue(changedAt, new Date('2027-06-30T00:00:00Z'))).toBe(true);
  });
});

describe('a new document', () => {
  const valid = {
    title: 'Lease',
    order: 'serial',
    expiresAt: '2027-02-01T23:59:59+07:00',
    signers: [{ signerId: 'a', hidden: true }]
  };

  test('copy recipients are counted once', () => {
    const parsed = newDocumentRequest.parse({
      ...valid,
      copyRecipients: ['A@example.com', 'a@example.com ']
    });
    expect(parsed.copyRecipients).toEqual(['a@example.com']);
  });

  test('every bad field is named', () => {
    const { error } = newDocumentRequest.safeParse({
      ...valid,
      title: ' ',
      expiresAt: '2027-02-01',
      signers: [{ signerId: 'a' }, { signerId: 'A', hidden: true }]
    });
    expect(
      Object.fromEntries(error.issues.map(issue => [issue.path.join('.'), issue.message]))
    ).toEqual({
      title: 'required',
      expiresAt: 'instant_invalid',
      'signers.1.signerId': 'signer_repeated'
    });
  });
});

describe('messages', () => {
  test('both languages of an error fill in the same values', () => {
    const slots = text => (text.match(/\{\w+\}/g) ?? []).sort();
    for (const { en, id } of Object.values(ERRORS)) expect(slots(id)).toEqual(slots(en));
    expect(errorMessage('otp_wrong', 'id', { attemptsLeft: 2 })).toContain('2');
  });

  test('an unknown problem still reads in the user’s language', () => {
    expect(fieldMessage('Invalid input: expected number', 'id')).toBe(
      fieldMessage('invalid', 'id')
    );
  });
});
