import { useEffect, type ReactElement } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useStoreSelector } from '../../hooks/useStoreSelector';
import { AlarmScreen } from './AlarmScreen';
import { useAlarmSound } from './useAlarmSound';
import { useForegroundCount } from './useForegroundCount';

/** Shows the ringing alarms, one after another, above every screen, sheet and dialog. */
export function AlarmOverlay(): ReactElement | null {
  const alarm = useStoreSelector(state => state.alerts.ringingAlarms[0]);
  const isRinging = alarm !== undefined;
  const foregroundCount = useForegroundCount();
  useAlarmSound(alarm?.needsAppSound ?? false);
  useEffect(() => {
    if (isRinging) {
      Keyboard.dismiss();
    }
  }, [isRinging]);

  if (!isRinging) {
    return null;
  }
  const screen = <AlarmScreen alarm={alarm} />;
  // iOS does not present a Modal while a sibling Modal is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{screen}</FullWindowOverlay>
  ) : (
    // A Modal stays in the activity that was current when it mounted, which can be the lock screen's.
    <Modal key={foregroundCount} statusBarTranslucent navigationBarTranslucent>
      {screen}
    </Modal>
  );
}
