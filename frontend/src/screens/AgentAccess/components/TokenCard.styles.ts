import { defineStyles } from '../../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  card: { gap: 8, paddingVertical: 12 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 12 },
  texts: { flex: 1, gap: 2 },
  fullWidthTexts: { flexBasis: '100%' },
  revokeLabel: { color: palette.tones.danger.text },
}));
