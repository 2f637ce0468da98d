import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmationDialog } from '../../../components/ConfirmationDialog/ConfirmationDialog';

/** While `hasUnsentInput` is true, leaving the screen asks first. */
export function DiscardDialog({
  hasUnsentInput,
}: {
  hasUnsentInput: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsentInput, ({ data }) => setPreventedAction(data.action));
  if (preventedAction === null) {
    return null;
  }
  return (
    <ConfirmationDialog
      title="Discard this request?"
      message="It hasn't been sent."
      choices={[{ label: 'Discard', onChoose: async () => navigation.dispatch(preventedAction) }]}
      cancelLabel="Keep editing"
      onClose={() => setPreventedAction(null)}
    />
  );
}
