import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  buttons: { alignSelf: 'stretch', gap: 10, marginTop: 8 },
}));
