import BellRing from 'lucide-react-native/icons/bell-ring';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText/AppText';
import { ErrorText } from '../../components/ErrorText/ErrorText';
import { IconCircle } from '../../components/IconCircle/IconCircle';
import { SparseScreen } from '../../components/SparseScreen/SparseScreen';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePalette } from '../../hooks/usePalette';
import { useServices } from '../../hooks/useServices';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { buildStyles } from './SignInScreen.styles';

const BENEFITS = [
  { icon: TrendingUp, text: 'A heads-up, then nudges, then an alarm' },
  { icon: UsersRound, text: 'Ask someone, and hear how it went' },
  { icon: ShieldCheck, text: 'No ads and no trackers' },
];

export function SignInScreen(): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const { platform, session } = useServices();
  const { errorText, runAction } = useAsyncAction();
  const { SignInButton, requestCredential } = platform.signIn;

  async function signIn(): Promise<void> {
    const credential = await requestCredential();
    if (credential !== null) {
      await session.signIn(credential);
    }
  }

  const footer = (
    <>
      <ErrorText text={errorText} />
      <SignInButton isDarkTheme={palette.isDark} onPress={() => runAction(signIn)} />
      <AppText variant="detail" isMuted style={styles.disclaimer}>
        Duebell is not for emergencies. Alerts depend on your phone's settings.
      </AppText>
    </>
  );
  return (
    <SparseScreen footer={footer}>
      <View style={styles.logo}>
        <BellRing size={40} color={palette.onAction} />
      </View>
      <AppText role="heading" variant="display">
        Duebell
      </AppText>
      <AppText isMuted style={styles.tagline}>
        Reminders that get louder until it's done.
      </AppText>
      {BENEFITS.map(({ icon, text }) => (
        <View key={text} style={styles.benefit}>
          <IconCircle icon={icon} />
          <AppText style={styles.benefitText}>{text}</AppText>
        </View>
      ))}
    </SparseScreen>
  );
}
