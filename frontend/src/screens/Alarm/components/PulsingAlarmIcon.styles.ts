import { StyleSheet } from 'react-native';

import { ALARM_COLORS } from '../../../constants/alarmColors';
import { PILL_RADIUS } from '../../../constants/layout';

export const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', marginBottom: 24 },
  outerCircle: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: PILL_RADIUS,
    backgroundColor: ALARM_COLORS.faintOverlay,
  },
  innerCircle: {
    width: '70%',
    height: '70%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: ALARM_COLORS.overlay,
  },
});
