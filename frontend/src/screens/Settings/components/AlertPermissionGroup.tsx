import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { FieldGroup } from '../../../components/FieldGroup/FieldGroup';
import { FieldRow } from '../../../components/FieldRow/FieldRow';
import { showErrorToast, showToast } from '../../../components/ToastHost/showToast';
import { getPermissionActionLabel, PERMISSION_TEXTS } from '../../../constants/permissionTexts';
import { usePalette } from '../../../hooks/usePalette';
import { useServices } from '../../../hooks/useServices';
import { useStoreSelector } from '../../../hooks/useStoreSelector';
import { PERMISSION_NAMES, type PermissionName } from '../../../redux/slices/permissionsSlice';
import { TRIAL_DELAY_SECONDS } from '../../../services/alerts/trialAlarm';
import { requestPermission } from '../../../services/permissions/permissionRequests';

function PermissionRow({ name }: { name: PermissionName }): ReactElement {
  const services = useServices();
  const palette = usePalette();
  const status = useStoreSelector(state => state.permissions.statuses[name]);
  const { label } = PERMISSION_TEXTS[name];
  if (status === 'granted') {
    return <FieldRow icon={CircleCheck} label={label} value="Allowed" />;
  }
  if (status === 'unavailable') {
    return (
      <FieldRow
        icon={CircleMinus}
        iconColor={palette.mutedText}
        label={label}
        value="Not available"
      />
    );
  }
  return (
    <FieldRow
      icon={TriangleAlert}
      iconColor={palette.tones.warning.text}
      label={label}
      badge={{ tone: 'warning', label: getPermissionActionLabel(status) }}
      onPress={() => requestPermission(services, name).catch(showErrorToast)}
    />
  );
}

export function AlertPermissionGroup(): ReactElement {
  const { alerts } = useServices();
  const statuses = useStoreSelector(state => state.permissions.statuses);

  async function scheduleTrialAlarm(): Promise<void> {
    await alerts.scheduleTrialAlarm();
    showToast(
      `The alarm rings in ${TRIAL_DELAY_SECONDS} seconds. Lock your phone to try it for real.`,
    );
  }

  return (
    <FieldGroup label="Will it ring?">
      {PERMISSION_NAMES.filter(name => name in statuses).map(name => (
        <PermissionRow key={name} name={name} />
      ))}
      <FieldRow
        icon={Volume2}
        label="Try the alarm"
        value={`In ${TRIAL_DELAY_SECONDS} s`}
        onPress={() => scheduleTrialAlarm().catch(showErrorToast)}
      />
    </FieldGroup>
  );
}
