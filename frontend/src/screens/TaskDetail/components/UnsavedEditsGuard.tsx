import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmationDialog } from '../../../components/ConfirmationDialog/ConfirmationDialog';
import { findDraftErrorText } from '../../../components/TaskForm/draftErrorTexts';
import type { AutosavedForm } from '../hooks/useAutosavedForm';

/**
 * Saves before the screen is removed by Back, Android's back button or iOS's swipe. If the save
 * fails, it asks before it discards the edits.
 */
export function UnsavedEditsGuard({ editor }: { editor: AutosavedForm }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(editor.hasUnsavedEdits, async ({ data: { action } }) => {
    if (await editor.saveEdits()) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  async function discardAndDispatch(action: NavigationAction): Promise<void> {
    editor.discardEdits();
    navigation.dispatch(action);
  }

  return (
    blockedAction && (
      <ConfirmationDialog
        title="Leave without saving?"
        message={`Your changes aren't saved yet. ${findDraftErrorText(editor.form.getValues()) ?? editor.saveErrorText ?? ''}`}
        choices={[{ label: 'Discard changes', onChoose: () => discardAndDispatch(blockedAction) }]}
        cancelLabel="Keep editing"
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
