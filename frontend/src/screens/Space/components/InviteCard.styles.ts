import { defineStyles } from '../../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  content: { gap: 12, paddingTop: 10, paddingBottom: 14 },
  codeRow: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 8 },
  code: { flex: 1, letterSpacing: 2 },
}));
