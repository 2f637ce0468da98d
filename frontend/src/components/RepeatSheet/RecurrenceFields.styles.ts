import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  section: { gap: 8, paddingTop: 12, borderTopWidth: 1, borderTopColor: palette.border },
}));
