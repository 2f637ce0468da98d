import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { buildStyles } from './Spinner.styles';

export function Spinner(): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={palette.action}
      style={styles.spinner}
    />
  );
}
