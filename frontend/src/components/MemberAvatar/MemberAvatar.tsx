import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { buildStyles } from './MemberAvatar.styles';

export function MemberAvatar({ name }: { name: string }): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const [firstCodePoint] = Array.from(name.toUpperCase());
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="label" allowFontScaling={false} style={styles.initial}>
        {firstCodePoint}
      </AppText>
    </View>
  );
}
