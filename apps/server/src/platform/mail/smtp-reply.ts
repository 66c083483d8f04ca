import { SlowDown } from '../jobs/job';
import { systemErrorCode } from '../storage/error-code';
import { RecipientRefused } from './mailer';

/** RFC 3463 and 7505: no such mailbox or domain, bad syntax, moved, takes no mail, or disabled. */
const BAD_ADDRESS_STATUSES = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];
/** For servers that give no status, or only a general one. */
const BAD_ADDRESS_WORDS =
  /(no such|unknown|invalid|bad|undeliverable|unroute?able) (user|person|recipient|mailbox|address)|(user|recipient|mailbox|account) (is )?(unknown|not found|does not exist)|mailbox (unavailable|name not allowed)/i;
const ABOUT_US = /\b(sender|from|relay\w*|helo|ehlo|auth\w*)\b/i;
const TOO_MUCH = /\b(rate|too many|throttl\w+|slow down)\b/i;

/**
 * What a mail server's refusal means. A mail is given up only when the reply says that its address
 * is bad, since any other cause may be a setting of ours that the operator can put right.
 */
export function readRefusal(error: unknown): unknown {
  // The pool reports a 421 on a kept connection only as the server hanging up.
  if (systemErrorCode(error) === 'ECONNECTION') return new SlowDown(String(error));
  if (!(error instanceof Error && 'response' in error && 'command' in error)) return error;
  // An address that the reply quotes could hold any word.
  const reply = String(error.response)
    .replace(/\S+@\S+/g, '')
    .replace(/\s+/g, ' ');
  const isAboutRecipient = error.command === 'RCPT TO';

  if (reply.startsWith('4')) {
    const asksForLess = reply.startsWith('421') || !isAboutRecipient || TOO_MUCH.test(reply);
    return asksForLess ? new SlowDown(error.message) : error;
  }
  const status = /^5\d\d[ -]#?(5\.\d+\.\d+)/.exec(reply)?.[1] ?? '5.0.0';
  const isBadAddress = status.endsWith('.0')
    ? BAD_ADDRESS_WORDS.test(reply) && !ABOUT_US.test(reply)
    : BAD_ADDRESS_STATUSES.includes(status) && !/\bsender\b/i.test(reply);
  return isAboutRecipient && isBadAddress ? new RecipientRefused(error.message) : error;
}
