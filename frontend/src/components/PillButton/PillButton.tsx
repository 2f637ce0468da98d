import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { TouchTarget } from '../TouchTarget/TouchTarget';
import { buildStyles } from './PillButton.styles';

export interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'danger' | 'plain';
  icon?: LucideIcon;
  isDisabled?: boolean;
  isPending?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  variant = 'filled',
  icon: Icon,
  isDisabled,
  isPending,
  accessibilityLabel = label,
  style,
}: PillButtonProps): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const color = {
    filled: palette.onAction,
    outlined: palette.text,
    danger: palette.tones.danger.text,
    plain: palette.action,
  }[variant];
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isPending ? <ActivityIndicator color={color} /> : Icon && <Icon size={20} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </TouchTarget>
  );
}
