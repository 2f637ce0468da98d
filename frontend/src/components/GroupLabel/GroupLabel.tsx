import type { ReactElement } from 'react';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { buildStyles } from './GroupLabel.styles';

export function GroupLabel({ text }: { text: string }): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <AppText role="heading" variant="overline" style={styles.label}>
      {text}
    </AppText>
  );
}
