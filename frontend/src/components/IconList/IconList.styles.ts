import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  list: { gap: 12, paddingVertical: 14 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
}));
