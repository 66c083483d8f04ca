import { emailInput, LIMITS } from '@esign/domain';
import type { Draft } from './drafts/draft';

// A quoted name, an <address>, or a word.
const PIECES = /"[^"@]*"|<[^<>]*>|[^\s,;<>]+/g;
const WRAPPING = /^[\s<(["']*(mailto:)?|[\s>)\]"'.]+$/gi;

/**
 * Reads addresses as they are copied from a mail's header, a spreadsheet or a chat. What is no
 * address is handed back, except the name before one in angle brackets.
 */
export function readAddresses(text: string) {
  const addresses: string[] = [];
  const unread: string[] = [];
  let words: string[] = [];
  for (const piece of text.match(PIECES) ?? []) {
    const bracketed = piece.startsWith('<');
    if (!bracketed && !piece.includes('@')) {
      words.push(piece);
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

/** Adds what was typed. Whatever cannot be added stays in the field. */
export function withTypedRecipients(draft: Draft): Draft {
  if (draft.typedRecipients === '') return draft;
  const { addresses, unread } = readAddresses(draft.typedRecipients);
  const all = [...new Set([...draft.copyRecipients, ...addresses])];
  return {
    ...draft,
    copyRecipients: all.slice(0, LIMITS.copyRecipients),
    typedRecipients: [...unread, ...all.slice(LIMITS.copyRecipients)].join(' ')
  };
}
