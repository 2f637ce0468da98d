import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  introduction: { marginHorizontal: 4 },
}));
