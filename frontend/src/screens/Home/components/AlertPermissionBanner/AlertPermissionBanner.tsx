import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { NoticeBanner } from '../../../../components/NoticeBanner/NoticeBanner';
import { showErrorToast } from '../../../../components/ToastHost/showToast';
import { getPermissionActionLabel, PERMISSION_TEXTS } from '../../../../constants/permissionTexts';
import { useServices } from '../../../../hooks/useServices';
import { useStoreSelector } from '../../../../hooks/useStoreSelector';
import { useThemedStyles } from '../../../../hooks/useThemedStyles';
import {
  isPermissionMissing,
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatuses,
} from '../../../../redux/slices/permissionsSlice';
import { requestPermission } from '../../../../services/permissions/permissionRequests';
import { buildStyles } from './AlertPermissionBanner.styles';

/** Battery optimization does not delay alarm-clock triggers, and AlarmKit replaces critical alerts. */
function degradesAlerts(name: PermissionName, statuses: PermissionStatuses): boolean {
  const isOptional =
    name === 'battery' || (name === 'criticalAlerts' && statuses.alarmKit === 'granted');
  return !isOptional && isPermissionMissing(statuses[name]);
}

interface AlertPermissionBannerProps {
  /** Blocked notifications are shown in Home's footer, and any lesser warning scrolls with the list. */
  position: 'footer' | 'list';
}

/** Names the most important missing permission until the user grants it. */
export function AlertPermissionBanner({
  position,
}: AlertPermissionBannerProps): ReactElement | null {
  const styles = useThemedStyles(buildStyles);
  const services = useServices();
  const statuses = useStoreSelector(state => state.permissions.statuses);
  const name = PERMISSION_NAMES.find(candidate => degradesAlerts(candidate, statuses));
  const isBlocked = name === 'notifications';
  const expectedPosition = isBlocked ? 'footer' : 'list';
  if (name === undefined || position !== expectedPosition) {
    return null;
  }
  return (
    <NoticeBanner
      icon={isBlocked ? BellOff : TriangleAlert}
      tone={isBlocked ? 'danger' : 'warning'}
      message={PERMISSION_TEXTS[name].warning}
      action={{
        label: getPermissionActionLabel(statuses[name]),
        onPress: () => requestPermission(services, name).catch(showErrorToast),
      }}
      style={isBlocked && styles.footerBanner}
    />
  );
}
