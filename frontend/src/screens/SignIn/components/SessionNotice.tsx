import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { NoticeBanner } from '../../../components/NoticeBanner/NoticeBanner';
import { formatUnsyncedEdits } from '../../../format/unsyncedEditText';
import { useStoreSelector } from '../../../hooks/useStoreSelector';
import { selectUnsyncedEditCount } from '../../../redux/selectors/accountSelectors';

/** Explains why the last session ended, unless the user signed out. */
export function SessionNotice(): ReactElement | null {
  const isExpired = useStoreSelector(state => state.account.sessionStatus === 'expired');
  const editCount = useStoreSelector(selectUnsyncedEditCount);
  const deletionStatus = useStoreSelector(state => state.accountDeletion.status);
  if (isExpired) {
    const editText = editCount > 0 ? `, with ${formatUnsyncedEdits(editCount)}` : '';
    return (
      <NoticeBanner
        icon={KeyRound}
        tone="warning"
        message={`Please sign in again. Your reminders are still on this phone${editText}.`}
      />
    );
  }
  if (deletionStatus === 'inProgress') {
    return (
      <NoticeBanner
        icon={Hourglass}
        tone="warning"
        message="Deletion in progress. Your data is gone, and we're still removing your sign-in link. You don't need to do anything."
      />
    );
  }
  if (deletionStatus === 'completed') {
    return <NoticeBanner icon={CircleCheck} tone="success" message="Your account was deleted." />;
  }
  return null;
}
