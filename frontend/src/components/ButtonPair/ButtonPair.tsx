import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { PillButton, type PillButtonProps } from '../PillButton/PillButton';
import { buildStyles } from './ButtonPair.styles';

interface ButtonPairProps {
  secondary: PillButtonProps;
  primary: PillButtonProps;
}

export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.pair}>
      <PillButton variant="outlined" style={styles.button} {...secondary} />
      <PillButton style={styles.button} {...primary} />
    </View>
  );
}
