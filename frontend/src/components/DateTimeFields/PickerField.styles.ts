import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  inlinePicker: { alignSelf: 'center' },
}));
