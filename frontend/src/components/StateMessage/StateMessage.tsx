import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../constants/palette';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { AppText } from '../AppText/AppText';
import { IconCircle } from '../IconCircle/IconCircle';
import { buildStyles } from './StateMessage.styles';

interface StateMessageProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: Tone;
  message: string;
}

/** An empty, offline or error state. `children` are the buttons that lead out of it. */
export function StateMessage({ icon, tone, message, children }: StateMessageProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <AppText isMuted style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}
