import { ERRORS, type ErrorCode } from '@esign/domain';

/** Where one document of a batch stands, really or in the tutorial. */
export type ItemState =
  | { step: 'queued' | 'signing' | 'checking' | 'signed' }
  /** The server said no, in its own words. */
  | { step: 'refused'; code: ErrorCode; message: string }
  /** Known not to be signed: no request for it can still succeed. */
  | { step: 'dropped' }
  /** The answer was lost, and the server has yet to settle the request. */
  | { step: 'unconfirmed' };

const REMEDIES = {
  certificate_required: 'renew',
  signer_not_verified: 'verify',
  proof_invalid: 'confirmAgain',
  role_forbidden: 'askForRole',
  stored_file_damaged: 'tellOperator',
  storage_full: 'tellOperator',
  not_your_turn: 'awaitTurn',
  document_cancelled: 'askForAnother',
  document_expired: 'askForAnother',
  document_rejected: 'readReason',
  not_a_signer: 'noLongerYours',
  not_found: 'noLongerYours'
} as const satisfies Partial<Record<ErrorCode, string>>;

export type Remedy =
  (typeof REMEDIES)[keyof typeof REMEDIES] | 'reconnect' | 'waitAndRetry' | 'askSender';

const FINAL: Remedy[] = ['askForAnother', 'readReason', 'noLongerYours', 'askSender'];

/** What the signer can do about a failure. Anything that has not failed has none. */
export function remedyFor(item: ItemState): Remedy | undefined {
  if (item.step !== 'refused') return item.step === 'dropped' ? 'reconnect' : undefined;
  const named: Partial<Record<ErrorCode, Remedy>> = REMEDIES;
  const passes = item.code in ERRORS && ERRORS[item.code].retryable;
  return named[item.code] ?? (passes ? 'waitAndRetry' : 'askSender');
}

export function canRetry(item: ItemState): boolean {
  const remedy = remedyFor(item);
  return remedy !== undefined && !FINAL.includes(remedy);
}

export const isUnderWay = ({ step }: ItemState) => ['queued', 'signing', 'checking'].includes(step);

export type BatchTally = ReturnType<typeof tallyOf>;

export function tallyOf(items: readonly ItemState[]) {
  return {
    total: items.length,
    signed: items.filter(({ step }) => step === 'signed').length,
    failed: items.filter(remedyFor).length,
    unconfirmed: items.filter(({ step }) => step === 'unconfirmed').length,
    retryable: items.filter(canRetry).length,
    running: items.some(isUnderWay)
  };
}
