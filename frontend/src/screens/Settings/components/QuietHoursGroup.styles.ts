import { defineStyles } from '../../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  group: { gap: 8 },
  weekdays: { paddingVertical: 8 },
  explanation: { marginHorizontal: 4 },
}));
