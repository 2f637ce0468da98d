import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../../../../components/AppText/AppText';
import { usePalette } from '../../../../hooks/usePalette';
import { useStoreSelector } from '../../../../hooks/useStoreSelector';
import { useThemedStyles } from '../../../../hooks/useThemedStyles';
import {
  selectDoneTodayCount,
  selectRemainingTodayCount,
} from '../../../../redux/selectors/homeSelectors';
import { buildStyles, RING_SIZE } from './ProgressRing.styles';

const RING_THICKNESS = 3.5;
const RING_RADIUS = (RING_SIZE - RING_THICKNESS) / 2;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE_PROPS = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: RING_THICKNESS,
};
const MAX_FRACTION_LENGTH = 4;

/** "1/4", or a percentage if the fraction does not fit in the ring. */
function formatProgress(doneCount: number, totalCount: number): string {
  const fraction = `${doneCount}/${totalCount}`;
  return fraction.length <= MAX_FRACTION_LENGTH
    ? fraction
    : `${Math.floor((100 * doneCount) / totalCount)}%`;
}

/** Shows how many of today's tasks, overdue ones included, are done. Hidden if there are none. */
export function ProgressRing(): ReactElement | null {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const doneCount = useStoreSelector(selectDoneTodayCount);
  const remainingCount = useStoreSelector(selectRemainingTodayCount);
  const totalCount = doneCount + remainingCount;
  if (totalCount === 0) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`${doneCount} of ${totalCount} done today`}
      style={styles.ring}
    >
      <View style={styles.arc}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={palette.border} />
          {doneCount > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={palette.accent}
              strokeLinecap="round"
              strokeDasharray={[(RING_CIRCUMFERENCE * doneCount) / totalCount, RING_CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {remainingCount === 0 ? (
        <Check size={20} strokeWidth={3} color={palette.onHeader} />
      ) : (
        <AppText variant="badge" color={palette.onHeader} allowFontScaling={false}>
          {formatProgress(doneCount, totalCount)}
        </AppText>
      )}
    </View>
  );
}
