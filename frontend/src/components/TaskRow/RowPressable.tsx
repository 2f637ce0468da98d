import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Pressable, type PressableProps } from 'react-native-gesture-handler';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { buildStyles } from './TaskRow.styles';

interface RowPressableProps extends Omit<PressableProps, 'style'> {
  style: StyleProp<ViewStyle>;
}

/** Uses gesture-handler's `Pressable`, whose press a swipe cancels. */
export function RowPressable({ style, ...pressableProps }: RowPressableProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <Pressable
      role="button"
      // Unlike React Native's components, its native button does not translate `aria-` props.
      accessibilityLabel={pressableProps['aria-label']}
      accessibilityState={{ checked: pressableProps['aria-checked'] }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}
