import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  biometricMessage,
  endOfDayInZone,
  expiryDayRange,
  fieldsInTurn,
  findLayoutProblems,
  isExpiryInRange,
  pdfFileName,
  shiftDay,
  squareSize,
  statusFromProgress
} from '../src';

const A4 = { width: 595, height: 842 };

describe('turns', () => {
  const fields = (...states) => states.map((state, at) => ({ sequence: at + 1, state }));
  const sequences = inTurn => inTurn.map(field => field.sequence);

  test('serial order readies the lowest unsigned sequence only', () => {
    expect(
      sequences(fieldsInTurn('serial', fields('signed', 'waiting', 'waiting').reverse()))
    ).toEqual([2]);
  });

  test('parallel order readies everyone who has not signed', () => {
    expect(sequences(fieldsInTurn('parallel', fields('ready', 'signed', 'ready')))).toEqual([1, 3]);
  });

  test('a rejection ends every turn', () => {
    expect(fieldsInTurn('parallel', fields('rejected', 'ready'))).toEqual([]);
  });

  test.each([
    [['ready', 'waiting'], [], 'sent'],
    [['signed', 'ready'], [], 'in_progress'],
    [['signed', 'signed'], ['affixed', 'failed'], 'in_progress'],
    [['signed', 'signed'], ['affixed'], 'completed'],
    [['signed', 'rejected'], [], 'rejected']
  ])('signatures %j with stamps %j are %s', (signatures, stamps, status) => {
    expect(statusFromProgress(fields(...signatures), fields(...stamps))).toBe(status);
  });
});

describe('expiry', () => {
  test('a day ends in the company’s zone', () => {
    expect(endOfDayInZone('2027-02-01', 'Asia/Jakarta').toISOString()).toBe(
      '2027-02-01T16:59:59.000Z'
    );
    expect(endOfDayInZone('2027-02-01', 'Asia/Jayapura').toISOString()).toBe(
      '2027-02-01T14:59:59.000Z'
    );
  });

  test('the days on offer are exactly those that the server accepts', () => {
    const instants = fc.date({
      min: new Date('2027-01-01'),
      max: new Date('2029-01-01'),
      noInvalidDate: true
    });
    const zones = fc.constantFrom(
      'Asia/Jakarta',
      'Asia/Makassar',
      'Asia/Jayapura',
      'Europe/Berlin'
    );
    fc.assert(
      fc.property(instants, zones, (now, zone) => {
        const { first, last } = expiryDayRange(now, zone);
        const accepted = day => isExpiryInRange(endOfDayInZone(day, zone), now);
        expect([shiftDay(first, -1), first, last, shiftDay(last, 1)].map(accepted)).toEqual([
          false,
          true,
          true,
          false
        ]);
      }),
      { seed: 3 }
    );
  });
});

describe('layout', () => {
  const box = { page: 1, x: 0.1, y: 0.7, w: 0.3, h: 0.08 };

  test('a stamp is 85 points, and at most a quarter of the shorter side', () => {
    expect(squareSize('stamp', A4).w * A4.width).toBeCloseTo(85);
    expect(squareSize('stamp', { width: 600, height: 200 }).w * 600).toBeCloseTo(50);
  });

  test('boxes may touch each other and the edges', () => {
    const signers = [{ box }, { box: { ...box, x: 0.4, w: 0.6 } }, {}];
    expect(findLayoutProblems({ signers, stamps: [] }, [A4])).toEqual([]);
  });

  test('each misplaced item is named', () => {
    const signers = [{ box }, { box: { ...box, page: 2 } }, { box: { ...box, y: 0.1, w: -0.05 } }];
    const layout = {
      signers,
      stamps: [{ page: 1, x: 0.9, y: 0 }],
      qr: { page: 1, x: 0.35, y: 0.75 }
    };
    expect(findLayoutProblems(layout, [A4])).toEqual([
      { path: 'signers.1.box', problem: 'page_missing' },
      { path: 'signers.2.box', problem: 'box_too_small' },
      { path: 'stamps.0', problem: 'off_page' },
      { path: 'qr', problem: 'box_overlaps' }
    ]);
  });

  test('initials count as a mark on every page', () => {
    const pages = Array(50).fill(A4);
    const signers = Array(5).fill({ initials: true });
    expect(findLayoutProblems({ signers, stamps: [{}] }, pages)).toEqual([]);
    expect(findLayoutProblems({ signers: [...signers, {}], stamps: [] }, pages)).toEqual([
      { path: 'signers', problem: 'too_many_marks' }
    ]);
  });
});

test('a biometric message is bound to its purpose and documents, in any order', () => {
  const terms = { purpose: 'sign', challengeId: 'c', nonce: 'n', documentIds: ['a', 'b'] };
  expect(biometricMessage({ ...terms, documentIds: ['b', 'a'] })).toBe(biometricMessage(terms));
  expect(biometricMessage({ ...terms, documentIds: ['a'] })).not.toBe(biometricMessage(terms));
  expect(biometricMessage({ ...terms, purpose: 'login' })).not.toBe(biometricMessage(terms));
});

test('any title makes a file name that stays in its folder and fits in 255 bytes', () => {
  const awkward = fc.constantFrom(...'./\\:#% \n\0', '..', '.pdf', '𝒜', 'é');
  const titles = fc.oneof(
    fc.string({ unit: awkward, maxLength: 200, size: 'max' }),
    fc.string({ unit: 'binary', maxLength: 200, size: 'max' })
  );
  fc.assert(
    fc.property(titles, title => {
      const name = pdfFileName(title, ' (signed)');
      expect(name).toMatch(/^[^. ][^/\\:#%\p{C}]*\.pdf$/u);
      expect(name).not.toContain('..');
      expect(new TextEncoder().encode(name).length).toBeLessThanOrEqual(255);
    }),
    { seed: 7 }
  );
});
