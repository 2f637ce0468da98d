import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { buildStyles } from './AppLogo.styles';

export function AppLogo(): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.logo}>
      <BellRing size={40} color={palette.onAction} />
    </View>
  );
}
