import { stampAmountInput } from '@esign/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { isUnsettled } from '@/api/failure';
import { useQuotaChange, type QuotaChange } from '@/api/stamp-quota';
import { Button, FailureNotice, FormField, Notice, Sheet, Text } from '@/components';
import { useStrings } from '@/lang';

/** A thousand is written 1.000, 1,000 or 1 000; "1.5" is not fifteen. */
const WHOLE_NUMBER = /^\s*(\d+|\d{1,3}([., ]\d{3})+)\s*$/;

const amountForm = z.object({
  count: z
    .string()
    .transform(typed => (WHOLE_NUMBER.test(typed) ? Number(typed.replace(/\D/g, '')) : 0))
    .pipe(stampAmountInput)
});

export function QuotaSheet({ change, onClose }: { change: QuotaChange; onClose: () => void }) {
  const words = useStrings().home.stamps;
  const form = useForm({ resolver: zodResolver(amountForm), defaultValues: { count: '' } });
  const saving = useQuotaChange(change);
  const submit = form.handleSubmit(({ count }) => saving.mutate(count, { onSuccess: onClose }));
  return (
    <Sheet visible guarded title={words[change]} onClose={onClose}>
      <Text tone="muted">{words.changes[change].intro}</Text>
      <FormField control={form.control} name="count" kind="digits" label={words.amount} autoFocus />
      {isUnsettled(saving.error) ? (
        <Notice tone="caution" message={words.unsure} />
      ) : (
        <FailureNotice error={saving.error} />
      )}
      <Button
        label={words.changes[change].confirm}
        needsConnection
        busy={saving.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
