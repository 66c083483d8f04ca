import type { JobKind } from '../../platform/jobs/job';

interface PersonChange {
  companyId: string;
  email: string;
  /** Set when the change is that this submission was verified, which the person must be told. */
  verifiedSubmission?: string;
}

/** Queued when someone's membership, role or identity changes, for the documents that wait on them. */
export const personChanged: JobKind<PersonChange> = { name: 'person-changed', lane: 'work' };
