import type { Wording } from '../language';

export interface ErrorDefinition extends Wording {
  status: 400 | 401 | 403 | 404 | 409 | 410 | 413 | 422 | 423 | 429 | 500 | 503 | 507;
  /** Whether the same request may succeed later with nothing changed by the caller. */
  retryable?: boolean;
}

export type ErrorDefinitions = Record<string, ErrorDefinition>;
