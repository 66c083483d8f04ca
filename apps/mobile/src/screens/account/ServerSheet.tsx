import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { changeServer } from '@/api/account';
import { serverAddress } from '@/api/server-address';
import { Button, FailureNotice, Sheet, TextField } from '@/components';
import { useStrings } from '@/lang';

export function ServerSheet({
  onClose,
  onChanged
}: {
  onClose: () => void;
  onChanged: () => void;
}) {
  const t = useStrings();
  const [typed, setTyped] = useState(serverAddress.get() ?? '');
  const change = useMutation({
    mutationFn: () => changeServer(typed),
    onSuccess(problem) {
      if (problem) return;
      onChanged();
      onClose();
    }
  });

  return (
    <Sheet visible guarded title={t.account.server.title} onClose={onClose}>
      <TextField
        kind="url"
        label={t.account.server.field}
        placeholder={t.account.server.example}
        hint={t.account.server.hint}
        error={change.data && t.account.server[change.data]}
        value={typed}
        onChangeText={text => {
          setTyped(text);
          change.reset();
        }}
        enterKeyHint="done"
        onSubmitEditing={() => change.mutate()}
      />
      <FailureNotice error={change.error} />
      <Button label={t.common.save} busy={change.isPending} onPress={change.mutate} />
    </Sheet>
  );
}
