import { DISABLED_OPACITY } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  logo: { marginTop: 12 },
  title: { marginTop: 12 },
  tagline: { marginTop: -6, fontSize: 18, lineHeight: 25 },
  progress: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  button: { gap: 12 },
  pendingButton: { opacity: DISABLED_OPACITY },
  disclaimer: { textAlign: 'center' },
}));
