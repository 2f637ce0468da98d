import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Modal } from 'react-native';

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
      {children}
    </Modal>
  );
}
