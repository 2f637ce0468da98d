import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { TouchTarget } from '../TouchTarget/TouchTarget';
import { buildStyles } from './RoundButton.styles';

interface RoundButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'surface' | 'filled' | 'danger';
}

export function RoundButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
}: RoundButtonProps): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const color = {
    surface: palette.onHeader,
    filled: palette.onAction,
    danger: palette.tones.danger.text,
  }[variant];
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, variant === 'filled' && styles.filled]}
    >
      <Icon size={20} color={color} />
    </TouchTarget>
  );
}
