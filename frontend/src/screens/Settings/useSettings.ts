import type { Settings, SettingsChanges } from '@duebell/core';

import { showErrorToast } from '../../components/ToastHost/showToast';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStoreSelector';
import { selectSettings } from '../../redux/selectors/accountSelectors';

interface EditableSettings {
  settings: Settings;
  /** Works offline. A failed write shows an error toast and changes nothing. */
  saveSettings(changes: SettingsChanges): void;
}

export function useSettings(): EditableSettings {
  const { settingsEditor } = useServices();
  return {
    settings: useStoreSelector(selectSettings),
    saveSettings: changes => settingsEditor.updateSettings(changes).catch(showErrorToast),
  };
}
