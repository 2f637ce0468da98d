import type { ReactElement } from 'react';

import { ConfirmationDialog } from '../../../components/ConfirmationDialog/ConfirmationDialog';
import { formatUnsyncedEdits } from '../../../format/unsyncedEditText';
import { useServices } from '../../../hooks/useServices';
import { useStoreSelector } from '../../../hooks/useStoreSelector';
import { selectUnsyncedEditCount } from '../../../redux/selectors/accountSelectors';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { session } = useServices();
  const editCount = useStoreSelector(selectUnsyncedEditCount);
  const dataText =
    editCount > 0
      ? `You will lose ${formatUnsyncedEdits(editCount)}. Reconnect first to keep everything.`
      : 'Your reminders stay in your account.';
  return (
    <ConfirmationDialog
      title="Sign out?"
      message={`${dataText} This phone won't alert you until you sign in again.`}
      choices={[
        { label: editCount > 0 ? 'Sign out anyway' : 'Yes, sign out', onChoose: session.signOut },
      ]}
      onClose={onClose}
    />
  );
}
