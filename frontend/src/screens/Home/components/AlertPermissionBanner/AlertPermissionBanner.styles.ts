import { defineStyles } from '../../../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  footerBanner: { marginVertical: 6 },
}));
