import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStoreSelector';
import { PillButton } from '../PillButton/PillButton';
import { Spinner } from '../Spinner/Spinner';
import { StateMessage } from '../StateMessage/StateMessage';

/** The loading, offline or error state of shared content that this phone has never loaded. */
export function SharedLoadState(): ReactElement {
  const { spaces } = useServices();
  const hasNetwork = useStoreSelector(state => state.connection.hasNetwork);
  const hasRefreshFailed = useStoreSelector(state => state.shared.hasRefreshFailed);
  const { isPending, runAction } = useAsyncAction();
  if (!hasNetwork) {
    return (
      <StateMessage icon={CloudOff} message="Your spaces will load when you're back online." />
    );
  }
  if (!hasRefreshFailed) {
    return <Spinner />;
  }
  return (
    <StateMessage icon={CloudOff} tone="warning" message="Your spaces couldn't be loaded.">
      <PillButton
        label="Try again"
        isPending={isPending}
        onPress={() => runAction(spaces.refreshContent)}
      />
    </StateMessage>
  );
}
