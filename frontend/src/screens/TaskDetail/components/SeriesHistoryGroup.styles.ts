import { defineStyles } from '../../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  more: { alignItems: 'center' },
  moreWithError: { paddingBottom: 12 },
}));
