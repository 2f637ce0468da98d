import { PILL_RADIUS } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

const AVATAR_SIZE = 36;

export const buildStyles = defineStyles(palette => ({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.tones.success.background,
  },
  initial: { color: palette.tones.success.text },
}));
