import { useEffect } from 'react';

import { showToast } from '../components/ToastHost/showToast';
import { formatAlertText } from '../services/alerts/alertText';
import { handleUiStart } from '../services/alerts/startAlerts';
import type { AppServices } from '../services/appServices';

/** Handles a cold start of the UI, and shows a toast for each alert that the OS blocks. */
export function useAlertStartUp(services: AppServices): void {
  useEffect(() => {
    handleUiStart(services).catch(services.reportError);
    return services.alerts.addBlockedAlertListener(alert => {
      const { title, body } = formatAlertText(alert, services.store.getState().clock);
      showToast(`${title}: ${body}`);
    });
  }, [services]);
}
