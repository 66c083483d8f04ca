import type { JobKind } from '../../platform/jobs/job';

/** Queued when someone's membership, role or identity changes, for the documents that wait on them. */
export const personChanged: JobKind<{ companyId: string; email: string }> = {
  name: 'person-changed',
  lane: 'work'
};
