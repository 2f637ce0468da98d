import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { buildStyles } from './ChipRow.styles';

/** A wrapping row of chips or status pills. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return <View style={styles.row}>{children}</View>;
}
