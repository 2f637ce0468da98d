import { defineStyles } from '../../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  card: { gap: 8, paddingVertical: 12 },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  texts: { flex: 1, gap: 2 },
  revokeLabel: { color: palette.tones.danger.text },
}));
