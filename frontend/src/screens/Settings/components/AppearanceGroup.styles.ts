import { defineStyles } from '../../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  group: { gap: 8 },
}));
