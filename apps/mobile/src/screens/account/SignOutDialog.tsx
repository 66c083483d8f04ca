import { useMutation, useQuery } from '@tanstack/react-query';
import { revokeSession } from '@/api/session';
import { ConfirmDialog, Notice } from '@/components';
import { useStrings } from '@/lang';
import { clearDrafts, readDrafts } from '../wizard/drafts/draft-store';

export function SignOutDialog({ userId, onCancel }: { userId: string; onCancel: () => void }) {
  const words = useStrings().account.signOut;
  const { data: drafts = 0, isPending: counting } = useQuery({
    queryKey: ['draft-count'],
    queryFn: async () => (await readDrafts(userId)).length,
    networkMode: 'always',
    gcTime: 0
  });
  const signOut = useMutation({
    mutationFn: () => Promise.all([revokeSession(), clearDrafts(userId)])
  });
  return (
    <ConfirmDialog
      visible
      destructive
      title={words.question}
      message={words.consequence}
      confirmLabel={words.action}
      busy={counting || signOut.isPending}
      onConfirm={signOut.mutate}
      onCancel={onCancel}
    >
      {drafts > 0 && <Notice tone="caution" message={words.drafts(drafts)} />}
    </ConfirmDialog>
  );
}
