import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  timeline: { paddingTop: 14, paddingBottom: 4 },
}));
