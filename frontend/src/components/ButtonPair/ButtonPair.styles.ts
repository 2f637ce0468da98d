import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  pair: { flexDirection: 'row', gap: 12 },
  button: { flex: 1, paddingHorizontal: 8 },
}));
