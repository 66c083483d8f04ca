import { STATUS_NAMES, type DocumentStatus } from '@esign/domain';
import { StatusPill, type StatusPillProps } from '@/components';
import { useLanguage } from '@/lang';

export const STATUS_LOOKS: Record<DocumentStatus, Omit<StatusPillProps, 'label'>> = {
  draft: { tone: 'neutral', icon: 'pencil' },
  sent: { tone: 'info', icon: 'paper-plane' },
  in_progress: { tone: 'info', icon: 'time' },
  completed: { tone: 'good', icon: 'checkmark-circle' },
  expired: { tone: 'caution', icon: 'alarm' },
  cancelled: { tone: 'neutral', icon: 'ban' },
  rejected: { tone: 'bad', icon: 'close-circle' }
};

export function DocumentStatusPill({ status, large }: { status: DocumentStatus; large?: boolean }) {
  const label = STATUS_NAMES[useLanguage()][status];
  return <StatusPill label={label} large={large} {...STATUS_LOOKS[status]} />;
}
