export const SIGNING_ORDERS = ['serial', 'parallel'] as const;
export type SigningOrder = (typeof SIGNING_ORDERS)[number];

export const FIELD_STATES = ['waiting', 'ready', 'signed', 'rejected'] as const;
export type FieldState = (typeof FIELD_STATES)[number];

export const STAMP_STATES = ['pending', 'affixed', 'failed'] as const;
export type StampState = (typeof STAMP_STATES)[number];

export const DOCUMENT_STATUSES = [
  'draft',
  'sent',
  'in_progress',
  'completed',
  'expired',
  'cancelled',
  'rejected'
] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

const OPEN_STATUSES = ['sent', 'in_progress'] as const satisfies DocumentStatus[];

/** An open document can still be signed, rejected, cancelled or expire. */
export function isOpen(status: DocumentStatus): boolean {
  return OPEN_STATUSES.some(open => open === status);
}

/** The fields whose signers may sign now. */
export function fieldsInTurn<Field extends { sequence: number; state: FieldState }>(
  order: SigningOrder,
  fields: readonly Field[]
): Field[] {
  if (fields.some(field => field.state === 'rejected')) return [];
  const unsigned = fields
    .filter(field => field.state !== 'signed')
    .sort((a, b) => a.sequence - b.sequence);
  return order === 'serial' ? unsigned.slice(0, 1) : unsigned;
}

/** The status that a document's signatures and stamps give it, unless it was cancelled or expired. */
export function statusFromProgress(
  fields: readonly { state: FieldState }[],
  stamps: readonly { state: StampState }[]
): DocumentStatus {
  if (fields.some(field => field.state === 'rejected')) return 'rejected';
  const signed = fields.filter(field => field.state === 'signed').length;
  if (signed === 0) return 'sent';
  const finished = signed === fields.length && stamps.every(stamp => stamp.state === 'affixed');
  return finished ? 'completed' : 'in_progress';
}
