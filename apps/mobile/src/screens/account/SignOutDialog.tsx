import { useMutation } from '@tanstack/react-query';
import { revokeSession } from '@/api/session';
import { ConfirmDialog, Notice } from '@/components';
import { useStrings } from '@/lang';
import { clearDrafts } from '../wizard/drafts/draft-store';
import { useDraftCount } from '../wizard/drafts/use-drafts';

export function SignOutDialog({ onCancel }: { onCancel: () => void }) {
  const words = useStrings().account.signOut;
  const drafts = useDraftCount();
  const signOut = useMutation({ mutationFn: () => Promise.all([revokeSession(), clearDrafts()]) });
  return (
    <ConfirmDialog
      visible
      destructive
      title={words.question}
      message={words.consequence}
      confirmLabel={words.action}
      busy={signOut.isPending}
      onConfirm={signOut.mutate}
      onCancel={onCancel}
    >
      {drafts > 0 && <Notice tone="caution" message={words.drafts(drafts)} />}
    </ConfirmDialog>
  );
}
