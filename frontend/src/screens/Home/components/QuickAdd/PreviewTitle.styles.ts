import { defineStyles } from '../../../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 8 },
  title: { flexShrink: 1, marginVertical: 6 },
}));
