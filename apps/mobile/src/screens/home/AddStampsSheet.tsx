import { QuotaSheet } from './QuotaSheet';

export function AddStampsSheet({ onClose }: { onClose: () => void }) {
  return <QuotaSheet change="add" onClose={onClose} />;
}
