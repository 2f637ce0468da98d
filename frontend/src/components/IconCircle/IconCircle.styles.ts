import { PILL_RADIUS } from '../../constants/layout';
import { defineStyles } from '../../hooks/useThemedStyles';

export const buildStyles = defineStyles(() => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: PILL_RADIUS },
}));
