import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { FieldRow } from '../FieldRow/FieldRow';
import { TouchTarget } from '../TouchTarget/TouchTarget';
import { buildStyles } from './SwitchRow.styles';

interface SwitchRowProps {
  icon: LucideIcon;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because a switch alone is smaller than the minimum touch size. */
export function SwitchRow({ icon, label, isOn, onChange }: SwitchRowProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <TouchTarget
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <FieldRow icon={icon} label={label} accessory={indicator} />
    </TouchTarget>
  );
}
