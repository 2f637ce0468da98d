import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(palette => ({
  label: { marginLeft: 4, color: palette.action },
}));
