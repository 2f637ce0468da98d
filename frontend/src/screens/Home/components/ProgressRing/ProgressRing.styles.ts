import { MIN_TOUCH_SIZE, PILL_RADIUS } from '../../../../constants/layout';
import { defineStyles } from '../../../../hooks/useThemedStyles';

/** Equals the size of the buttons beside the ring. */
export const RING_SIZE = MIN_TOUCH_SIZE;

export const buildStyles = defineStyles(palette => ({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.surface,
  },
  // The rotation starts the arc at the top.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
}));
