import type { ReactElement } from 'react';

import { ConfirmationDialog } from '../../../components/ConfirmationDialog/ConfirmationDialog';
import { formatUnsyncedEdits } from '../../../format/unsyncedEditText';
import { useStoreSelector } from '../../../hooks/useStoreSelector';
import { selectUnsyncedEditCount } from '../../../redux/selectors/accountSelectors';

interface AccountSwitchDialogProps {
  onAnswer: (isConfirmed: boolean) => void;
}

export function AccountSwitchDialog({ onAnswer }: AccountSwitchDialogProps): ReactElement {
  const editCount = useStoreSelector(selectUnsyncedEditCount);
  const accountName = useStoreSelector(state => state.account.user?.email ?? 'your other account');
  return (
    <ConfirmationDialog
      title="Switch to a different account?"
      message={`You will lose ${formatUnsyncedEdits(editCount)}. To keep everything, sign in with ${accountName} first.`}
      choices={[{ label: 'Switch anyway', onChoose: async () => onAnswer(true) }]}
      onClose={() => onAnswer(false)}
    />
  );
}
