import { emailInput, LIMITS } from '@esign/domain';
import type { Draft } from './drafts/draft';

// A quoted name, an <address>, or a word.
const PIECES = /"[^"@]*"|<[^<>]*>|[^\s,;<>]+/g;
const WRAPPING = /^[\s<(["']*(mailto:)?|[\s>)\]"'.]+$/gi;

/** The word after an address may have broken off it, as in `a@b.co. id`, and not begin a name. */
const mayBeItsTail = (gap: string, word: string) =>
  !word.startsWith('"') && (/^ +$/.test(gap) || !/^\p{Lu}/u.test(word));

/**
 * Reads addresses as they are copied from a mail's header, a spreadsheet or a chat. What is no
 * address is handed back, except the name before one in angle brackets.
 */
export function readAddresses(text: string) {
  const addresses: string[] = [];
  const unread: string[] = [];
  let words: string[] = [];
  let bareAddressEnd = 0;
  for (const { 0: piece, index } of text.matchAll(PIECES)) {
    const bracketed = piece.startsWith('<');
    const gap = bareAddressEnd && text.slice(bareAddressEnd, index);
    bareAddressEnd = !bracketed && piece.includes('@') ? index + piece.length : 0;
    if (!bracketed && !piece.includes('@')) {
      (gap && mayBeItsTail(gap, piece) ? unread : words).push(piece);
      continue;
    }
    if (!bracketed) unread.push(...words);
    words = [];
    const { data } = emailInput.safeParse(piece.replace(WRAPPING, ''));
    if (data) addresses.push(data);
    else unread.push(piece);
  }
  return { addresses, unread: [...unread, ...words] };
}

/**
 * Adds what was typed, or nothing if any part of it is not understood: a piece of a mistyped
 * address is often a stranger's whole address. What is past the limit stays in the field.
 */
export function withTypedRecipients(draft: Draft): Draft {
  if (draft.typedRecipients === '') return draft;
  const { addresses, unread } = readAddresses(draft.typedRecipients);
  if (unread.length > 0) return draft;
  const all = [...new Set([...draft.copyRecipients, ...addresses])];
  return {
    ...draft,
    copyRecipients: all.slice(0, LIMITS.copyRecipients),
    typedRecipients: all.slice(LIMITS.copyRecipients).join(' ')
  };
}
