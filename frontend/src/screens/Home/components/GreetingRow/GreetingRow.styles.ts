import { defineStyles } from '../../../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1 },
  date: { fontSize: 14, color: palette.onHeader },
  greeting: { color: palette.onHeader },
}));
