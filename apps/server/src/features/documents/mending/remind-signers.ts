import { ApiError } from '../../../platform/http/api-error';
import type { Member } from '../../../platform/http/caller';
import type { Services } from '../../../platform/services';
import { actorOf } from '../audit';
import { requireOpen } from '../document';
import { remind } from '../notices/reminders';
import { reportHoldUps } from '../notices/report-hold-ups';
import { partiesTo } from '../people';
import { manage } from './manage';
import { onceAnHour } from './once-an-hour';

export const remindSigners = (services: Services, member: Member, id: string) =>
  manage(services, member, id, async (tx, document) => {
    requireOpen(document, tx.clock.now());
    await onceAnHour(tx, id, 'reminded_recently', ({ type }) => type === 'reminded');
    const inTurn = (await partiesTo(tx, [document])).filter(({ field }) => field.state === 'ready');
    if (!(await remind(tx, inTurn, actorOf(member)))) throw new ApiError('nobody_to_remind');
    await reportHoldUps(tx, [document]);
    return document;
  });
