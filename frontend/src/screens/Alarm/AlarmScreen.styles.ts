import { StyleSheet } from 'react-native';

import { ALARM_COLORS } from '../../constants/alarmColors';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: ALARM_COLORS.background },
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 24 },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  buttons: { gap: 12, paddingHorizontal: 24, paddingTop: 8, paddingBottom: 20 },
});
