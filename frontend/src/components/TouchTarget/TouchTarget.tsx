import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { buildStyles } from './TouchTarget.styles';

interface TouchTargetProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with a button role, the minimum touch size, and pressed and disabled feedback. */
export function TouchTarget({ style, ...pressableProps }: TouchTargetProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}
