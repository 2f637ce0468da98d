import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Spinner } from '../../../../components/Spinner/Spinner';
import { StateMessage } from '../../../../components/StateMessage/StateMessage';
import { useStoreSelector } from '../../../../hooks/useStoreSelector';
import { selectHasSynced, selectIsOffline } from '../../../../redux/selectors/homeSelectors';

export function EmptyListState(): ReactElement {
  const hasSynced = useStoreSelector(selectHasSynced);
  const isOffline = useStoreSelector(selectIsOffline);
  if (hasSynced) {
    return <StateMessage icon={CheckCheck} message="Nothing due. Add a reminder above." />;
  }
  if (isOffline) {
    return (
      <StateMessage
        icon={CloudOff}
        tone="neutral"
        message="Any saved reminders will load when you're back online. You can still add one above."
      />
    );
  }
  return <Spinner />;
}
