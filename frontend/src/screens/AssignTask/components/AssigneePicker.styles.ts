import { defineStyles } from '../../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  space: { gap: 4, paddingTop: 12, paddingBottom: 10 },
}));
