import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 16 },
}));
