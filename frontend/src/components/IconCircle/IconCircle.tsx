import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../constants/palette';
import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { buildStyles } from './IconCircle.styles';

interface IconCircleProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

export function IconCircle({
  icon: Icon,
  size = 36,
  tone = 'success',
}: IconCircleProps): ReactElement {
  const colors = usePalette().tones[tone];
  const styles = useThemedStyles(buildStyles);
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.background }]}
    >
      <Icon size={size / 2} color={colors.text} />
    </View>
  );
}
