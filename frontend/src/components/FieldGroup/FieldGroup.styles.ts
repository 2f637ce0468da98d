import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  group: { gap: 8 },
  card: { paddingVertical: 0 },
  dividedRow: { borderTopWidth: 1, borderTopColor: palette.border },
}));
