import { StyleSheet } from 'react-native';

import { ALARM_COLORS } from '../../../constants/alarmColors';
import { PILL_RADIUS } from '../../../constants/layout';

export const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 8,
    borderRadius: PILL_RADIUS,
  },
  filled: { minHeight: 68, backgroundColor: ALARM_COLORS.text },
  tinted: { minHeight: 58, backgroundColor: ALARM_COLORS.overlay },
  plain: { minHeight: 48 },
});
