import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Modal } from 'react-native';

import { MAX_FONT_SCALE } from '../../constants/typography';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { useStoreSelector } from '../../hooks/useStoreSelector';

interface AppModalProps extends PropsWithChildren {
  /** Called for Android's back button, and when an alert opens a screen that the modal would cover. */
  onClose: () => void;
}

/** The transparent, edge-to-edge window of a sheet or dialog. It is open while it is mounted. */
export function AppModal({ onClose, children }: AppModalProps): ReactElement {
  const hasAlertDestination = useStoreSelector(state => state.alerts.destination !== null);
  useEffect(() => {
    if (hasAlertDestination) {
      onClose();
    }
  }, [hasAlertDestination, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* A modal that a `CompactView` renders must not inherit its limit. */}
      <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
    </Modal>
  );
}
