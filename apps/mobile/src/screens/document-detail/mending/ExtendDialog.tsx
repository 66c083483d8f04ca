import {
  dayInZone,
  expiryDayRange,
  endOfDayInZone,
  shiftDay,
  type DocumentDetail
} from '@esign/domain';
import { useState } from 'react';
import { useExtend } from '@/api/documents';
import { Card, ConfirmDialog, Notice } from '@/components';
import { useCompany } from '@/contexts/CompanyContext';
import { DayPicker } from '@/device/DayPicker';
import { useFormat, useStrings } from '@/lang';
import { useLastDay } from '../../documents/use-deadline';
import type { MendDialogProps } from './mend';

/** The days that it can be extended to. There are none once `first` is past `last`. */
export function useLaterDays({ createdAt, expiresAt }: DocumentDetail) {
  const { timeZone } = useCompany();
  return {
    first: shiftDay(dayInZone(new Date(expiresAt), timeZone), 1),
    last: expiryDayRange(new Date(createdAt), timeZone).last
  };
}

export function ExtendDialog({ document, onClose }: MendDialogProps) {
  const t = useStrings().detail.extend;
  const format = useFormat();
  const lastDay = useLastDay();
  const { timeZone } = useCompany();
  const extend = useExtend(document.id);
  const { first, last } = useLaterDays(document);
  const weekLater = shiftDay(first, 6);
  const [day, setDay] = useState(weekLater < last ? weekLater : last);
  // Not `first`: after a lost answer, the chosen day may have become the present one.
  const isAllowed = day >= shiftDay(first, -1) && day <= last;

  return (
    <ConfirmDialog
      visible
      needsConnection
      title={t.action}
      message={t.message(lastDay(document.expiresAt))}
      confirmLabel={t.confirm}
      disabled={!isAllowed}
      busy={extend.isPending}
      error={extend.error}
      onConfirm={() =>
        extend.mutate(endOfDayInZone(day, timeZone), {
          onSuccess: ({ expiresAt }) => onClose(t.done(lastDay(expiresAt)))
        })
      }
      onCancel={() => onClose()}
    >
      <Card>
        <DayPicker label={t.newLastDay} value={day} first={first} last={last} onChange={setDay} />
      </Card>
      {!isAllowed && (
        <Notice tone="bad" message={t.between(format.date(first), format.date(last))} />
      )}
    </ConfirmDialog>
  );
}
