import type { ReactElement } from 'react';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { CompactView } from '../CompactView/CompactView';
import { PillButton, type PillButtonProps } from '../PillButton/PillButton';
import { buildStyles } from './ButtonPair.styles';

interface ButtonPairProps {
  secondary: PillButtonProps;
  primary: PillButtonProps;
}

export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <CompactView style={styles.pair}>
      <PillButton variant="outlined" style={styles.button} {...secondary} />
      <PillButton style={styles.button} {...primary} />
    </CompactView>
  );
}
