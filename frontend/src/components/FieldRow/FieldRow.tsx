import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { StatusPill, type StatusPillProps } from '../StatusPill/StatusPill';
import { TouchTarget } from '../TouchTarget/TouchTarget';
import { buildStyles } from './FieldRow.styles';

interface FieldRowProps {
  icon: LucideIcon;
  iconColor?: string;
  label: string;
  value?: string;
  badge?: StatusPillProps;
  /** Replaces the chevron of a pressable row. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function FieldRow({
  icon: Icon,
  iconColor,
  label,
  value,
  badge,
  accessory,
  onPress,
}: FieldRowProps): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const isReadOnly = onPress === undefined && accessory === undefined;
  const row = (
    <View accessible={isReadOnly} style={styles.row}>
      <Icon size={20} color={iconColor ?? palette.action} />
      <View style={styles.texts}>
        <AppText variant="label" style={styles.text}>
          {label}
        </AppText>
        {value !== undefined && (
          <AppText isMuted style={styles.text}>
            {value}
          </AppText>
        )}
        {badge && <StatusPill {...badge} />}
      </View>
      {accessory ?? (onPress && !badge && <ChevronRight size={18} color={palette.mutedText} />)}
    </View>
  );
  return onPress ? <TouchTarget onPress={() => onPress()}>{row}</TouchTarget> : row;
}
