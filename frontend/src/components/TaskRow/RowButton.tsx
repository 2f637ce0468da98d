import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Pressable, type PressableProps } from 'react-native-gesture-handler';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { buildStyles } from './TaskRow.styles';

interface RowButtonProps extends Omit<PressableProps, 'style' | 'role' | 'aria-label'> {
  style: StyleProp<ViewStyle>;
}

/**
 * Gesture-handler's `Pressable`, whose press a swipe cancels. It must keep the button role, and its
 * native view reads `accessibilityLabel` and not `aria-label`.
 */
export function RowButton({ style, ...pressableProps }: RowButtonProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}
