import type { DocumentDetail } from '@esign/domain';
import { useState } from 'react';
import { useCancelDocument } from '@/api/documents';
import { Button, ConfirmDialog } from '@/components';
import { useStrings } from '@/lang';

export function CancelDocument({ document }: { document: DocumentDetail }) {
  const t = useStrings().detail;
  const cancel = useCancelDocument(document.id);
  const [asking, setAsking] = useState(false);
  const close = () => {
    setAsking(false);
    cancel.reset();
  };

  // The dialog outlasts the button, to say why if the document was completed first.
  return (
    <>
      {document.canCancel && (
        <Button
          variant="tinted"
          destructive
          icon="ban-outline"
          label={t.cancelDocument}
          needsConnection
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmDialog
        visible={asking}
        destructive
        needsConnection
        title={t.cancelTitle}
        message={t.cancelMessage}
        confirmLabel={t.cancelConfirm}
        cancelLabel={t.keep}
        busy={cancel.isPending}
        error={cancel.error}
        onConfirm={() => cancel.mutate(undefined, { onSuccess: close })}
        onCancel={close}
      />
    </>
  );
}
