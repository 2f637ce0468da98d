import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText/AppText';
import { usePalette } from '../../../hooks/usePalette';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { buildStyles } from './StepProgress.styles';

export function StepProgress({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.container}>
      <AppText variant="overline" color={palette.action} aria-live="polite">
        {`Step ${stepIndex + 1} of ${stepCount}`}
      </AppText>
      <View style={styles.segments}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
    </View>
  );
}
