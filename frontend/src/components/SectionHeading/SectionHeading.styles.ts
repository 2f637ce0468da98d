import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  heading: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
}));
