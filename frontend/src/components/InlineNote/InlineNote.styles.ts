import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  note: { flexDirection: 'row', gap: 8 },
  icon: { marginTop: 1 },
  text: { flex: 1 },
}));
