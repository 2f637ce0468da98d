import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Tone } from '../../constants/palette';
import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { buildStyles } from './SwipeableRow.styles';

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  /** The row stays open until a returned promise resolves. */
  onTrigger: () => unknown;
}

interface SwipePanelProps {
  action: SwipeAction;
  side: 'left' | 'right';
  translationX: SharedValue<number>;
}

/** The tinted area under a swiped row. Both panels fill the row, so only the exposed one is opaque. */
export function SwipePanel({ action, side, translationX }: SwipePanelProps): ReactElement {
  const colors = usePalette().tones[action.tone];
  const styles = useThemedStyles(buildStyles);
  const visibilityStyle = useAnimatedStyle(() => {
    const isExposed = side === 'left' ? translationX.get() > 0 : translationX.get() < 0;
    return { opacity: isExposed ? 1 : 0 };
  });
  return (
    <Animated.View
      aria-hidden
      style={[styles.panel, styles[side], { backgroundColor: colors.background }, visibilityStyle]}
    >
      <View style={styles.action}>
        <action.icon size={20} color={colors.text} />
        <AppText variant="detailStrong" color={colors.text}>
          {action.label}
        </AppText>
      </View>
    </Animated.View>
  );
}
