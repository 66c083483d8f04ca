import { profileRequest } from '@esign/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { correctProfile } from '@/api/account';
import { Button, FailureNotice, FormField, Sheet } from '@/components';
import { useUser } from '@/contexts/SessionContext';
import { useStrings } from '@/lang';

export function ProfileSheet({ onClose }: { onClose: () => void }) {
  const t = useStrings();
  const words = t.preferences.profile;
  const { fullName, phone } = useUser();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileRequest),
    defaultValues: { fullName, phone }
  });
  const saving = useMutation({ mutationFn: correctProfile, onSuccess: onClose });
  return (
    <Sheet visible guarded title={words.title} onClose={onClose}>
      <FormField
        control={control}
        name="fullName"
        kind="name"
        label={words.name}
        hint={words.nameHint}
      />
      <FormField control={control} name="phone" kind="phone" label={words.phone} />
      <FailureNotice error={saving.error} />
      <Button
        needsConnection
        label={t.common.save}
        busy={saving.isPending}
        onPress={handleSubmit(profile => saving.mutate(profile))}
      />
    </Sheet>
  );
}
