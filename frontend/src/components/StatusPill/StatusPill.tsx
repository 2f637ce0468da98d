import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../constants/palette';
import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { buildStyles } from './StatusPill.styles';

export interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function StatusPill({ label, tone, icon: Icon }: StatusPillProps): ReactElement {
  const colors = usePalette().tones[tone];
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={[styles.pill, { backgroundColor: colors.background }]}>
      {Icon && <Icon size={13} color={colors.text} />}
      <AppText variant="badge" color={colors.text}>
        {label}
      </AppText>
    </View>
  );
}
