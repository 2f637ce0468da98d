import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../constants/palette';
import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { TouchTarget } from '../TouchTarget/TouchTarget';
import { buildStyles } from './Chip.styles';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  tone?: Tone;
  isSelected?: boolean;
  /** A dashed outline, for a value that is offered but not applied. */
  isSuggestion?: boolean;
  accessibilityLabel?: string;
}

/** The touch target is taller than the pill, so rows of chips need no row gap. */
export function Chip({
  label,
  onPress,
  icon: Icon,
  tone,
  isSelected,
  isSuggestion,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const colors = isSelected
    ? { background: palette.action, text: palette.onAction }
    : tone && palette.tones[tone];
  const textColor = colors?.text ?? (isSuggestion ? palette.action : palette.text);
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isSuggestion && styles.suggestion,
          colors && { backgroundColor: colors.background, borderColor: colors.background },
        ]}
      >
        {Icon && <Icon size={16} color={textColor} />}
        <AppText variant="detailStrong" color={textColor} style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchTarget>
  );
}
