import { useEffect, type ReactElement } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useStoreSelector } from '../../hooks/useStoreSelector';
import { AlarmScreen } from './AlarmScreen';
import { useAlarmSound } from './useAlarmSound';

/** Shows the ringing alarms, one after another, above every screen, sheet and dialog. */
export function AlarmOverlay(): ReactElement | null {
  const alarm = useStoreSelector(state => state.alerts.ringingAlarms[0]);
  const isRinging = alarm !== undefined;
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
    <Modal statusBarTranslucent navigationBarTranslucent>
      {screen}
    </Modal>
  );
}
