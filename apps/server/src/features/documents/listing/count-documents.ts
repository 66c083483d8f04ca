import type { DocumentCounts } from '@esign/domain';
import type { Member } from '../../../platform/http/caller';
import type { Services } from '../../../platform/services';
import { expireOverdue } from '../expire-documents';
import { countSelections, selectionFor } from './member-shelves';

export async function countDocuments(services: Services, member: Member): Promise<DocumentCounts> {
  await expireOverdue(services, member.companyId);
  const [toSign = 0, waiting = 0, completed = 0, expired = 0] = await countSelections(
    services,
    (['to_sign', 'waiting', 'completed', 'expired'] as const).map(filter =>
      selectionFor(member, filter)
    )
  );
  return { toSign, waiting, completed, expired };
}
