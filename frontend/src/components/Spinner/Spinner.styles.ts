import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  spinner: { marginVertical: 48 },
}));
