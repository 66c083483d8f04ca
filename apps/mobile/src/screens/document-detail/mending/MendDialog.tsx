import { CancelDialog } from './CancelDialog';
import { CopyDialog } from './CopyDialog';
import { ExtendDialog } from './ExtendDialog';
import type { Mend, MendDialogProps } from './mend';
import { RemindDialog } from './RemindDialog';
import { ReplaceSheet } from './ReplaceSheet';

export function MendDialog({ mend, ...props }: MendDialogProps & { mend: Mend }) {
  switch (mend.kind) {
    case 'remind':
      return <RemindDialog {...props} />;
    case 'extend':
      return <ExtendDialog {...props} />;
    case 'cancel':
      return <CancelDialog {...props} />;
    case 'replace':
      return <ReplaceSheet {...props} signature={mend.signature} />;
    case 'copy':
      return <CopyDialog {...props} email={mend.email} />;
  }
}
