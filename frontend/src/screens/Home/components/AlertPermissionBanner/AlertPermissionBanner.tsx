import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { NoticeBanner } from '../../../../components/NoticeBanner/NoticeBanner';
import { showErrorToast } from '../../../../components/ToastHost/showToast';
import { getPermissionActionLabel, PERMISSION_TEXTS } from '../../../../constants/permissionTexts';
import { useServices } from '../../../../hooks/useServices';
import { useStoreSelector } from '../../../../hooks/useStoreSelector';
import {
  isPermissionMissing,
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatuses,
} from '../../../../redux/slices/permissionsSlice';
import { requestPermission } from '../../../../services/permissions/permissionRequests';

/** Battery optimization does not delay alarm-clock triggers, and AlarmKit replaces critical alerts. */
function degradesAlerts(name: PermissionName, statuses: PermissionStatuses): boolean {
  const isOptional =
    name === 'battery' || (name === 'criticalAlerts' && statuses.alarmKit === 'granted');
  return !isOptional && isPermissionMissing(statuses[name]);
}

/** Names the most important missing permission until the user grants it. */
export function AlertPermissionBanner(): ReactElement | null {
  const services = useServices();
  const statuses = useStoreSelector(state => state.permissions.statuses);
  const name = PERMISSION_NAMES.find(candidate => degradesAlerts(candidate, statuses));
  if (name === undefined) {
    return null;
  }
  const isBlocked = name === 'notifications';
  return (
    <NoticeBanner
      icon={isBlocked ? BellOff : TriangleAlert}
      tone={isBlocked ? 'danger' : 'warning'}
      message={PERMISSION_TEXTS[name].warning}
      action={{
        label: getPermissionActionLabel(statuses[name]),
        onPress: () => requestPermission(services, name).catch(showErrorToast),
      }}
    />
  );
}
