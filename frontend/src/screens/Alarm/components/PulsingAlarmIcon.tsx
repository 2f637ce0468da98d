import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { ALARM_COLORS } from '../../../constants/alarmColors';
import { styles } from './PulsingAlarmIcon.styles';

const MAX_SIZE = 200;
const WINDOW_HEIGHT_SHARE = 0.23;
const PULSE_SCALE = 1.12;
const PULSE_DURATION_MS = 700;
const ENDLESS_REPEAT_COUNT = -1;

/** Reanimated skips the animation when the system asks for reduced motion. */
export function PulsingAlarmIcon(): ReactElement {
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * WINDOW_HEIGHT_SHARE);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      withRepeat(
        withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }),
        ENDLESS_REPEAT_COUNT,
        true,
      ),
    );
  }, [scale]);

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <Animated.View style={[styles.outerCircle, pulseStyle]} />
      <View style={styles.innerCircle}>
        <AlarmClock size={size / 3} color={ALARM_COLORS.text} />
      </View>
    </View>
  );
}
