import { addQuotaRequest } from '@esign/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { isOffline } from '@/api';
import { useAddStampQuota } from '@/api/stamp-quota';
import { Button, FailureNotice, FormField, Notice, Sheet, Text } from '@/components';
import { useStrings } from '@/lang';

/** A thousand is written 1.000, 1,000 or 1 000; "1.5" is not fifteen. */
const WHOLE_NUMBER = /^\s*(\d+|\d{1,3}([., ]\d{3})+)\s*$/;

const amountForm = z.object({
  add: z
    .string()
    .transform(typed => (WHOLE_NUMBER.test(typed) ? Number(typed.replace(/\D/g, '')) : 0))
    .pipe(addQuotaRequest.shape.add)
});

export function AddStampsSheet({ onClose }: { onClose: () => void }) {
  const words = useStrings().home.stamps;
  const form = useForm({ resolver: zodResolver(amountForm), defaultValues: { add: '' } });
  const topUp = useAddStampQuota();
  const submit = form.handleSubmit(({ add }) => topUp.mutate(add, { onSuccess: onClose }));
  return (
    <Sheet visible guarded title={words.add} onClose={onClose}>
      <Text tone="muted">{words.addIntro}</Text>
      <FormField control={form.control} name="add" kind="digits" label={words.amount} autoFocus />
      {isOffline(topUp.error) ? (
        <Notice tone="caution" message={words.unsure} />
      ) : (
        <FailureNotice error={topUp.error} />
      )}
      <Button label={words.addConfirm} needsConnection busy={topUp.isPending} onPress={submit} />
    </Sheet>
  );
}
