import { defineStyles } from '../../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  row: { minHeight: 60, paddingVertical: 8 },
}));
