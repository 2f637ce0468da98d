import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppLogo } from '../../components/AppLogo/AppLogo';
import { AppText } from '../../components/AppText/AppText';
import { ErrorText } from '../../components/ErrorText/ErrorText';
import { IconList } from '../../components/IconList/IconList';
import { SparseScreen } from '../../components/SparseScreen/SparseScreen';
import { SIGN_IN_ERROR_TEXTS } from '../../constants/signInErrorTexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePalette } from '../../hooks/usePalette';
import { useServices } from '../../hooks/useServices';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { requestCredential } from '../../services/session/requestCredential';
import { AccountSwitchDialog } from './components/AccountSwitchDialog';
import { SessionNotice } from './components/SessionNotice';
import { buildStyles } from './SignInScreen.styles';

const BENEFITS = [
  { icon: TrendingUp, text: 'A heads-up, then nudges, then an alarm' },
  { icon: UsersRound, text: 'Ask someone, and hear how it went' },
  { icon: ShieldCheck, text: 'No ads and no trackers' },
];

interface PendingConfirmation {
  resolve(isConfirmed: boolean): void;
}

export function SignInScreen(): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const services = useServices();
  const { isPending, errorText, runAction } = useAsyncAction(SIGN_IN_ERROR_TEXTS);
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);
  const { SignInButton } = services.platform.signIn;

  async function confirmAccountSwitch(): Promise<boolean> {
    const isConfirmed = await new Promise<boolean>(resolve => setConfirmation({ resolve }));
    setConfirmation(null);
    return isConfirmed;
  }

  async function signIn(): Promise<void> {
    await services.session.signIn(await requestCredential(services), confirmAccountSwitch);
  }

  const footer = (
    <>
      <ErrorText text={errorText} />
      {isPending && (
        <View aria-live="polite" style={styles.progress}>
          <ActivityIndicator color={palette.action} />
          <AppText variant="detailStrong" isMuted>
            Signing in…
          </AppText>
        </View>
      )}
      <View style={[styles.button, isPending && styles.pendingButton]}>
        <SignInButton isDarkTheme={palette.isDark} onPress={() => runAction(signIn)} />
      </View>
      <AppText variant="detail" isMuted style={styles.disclaimer}>
        Duebell is not for emergencies. Alerts depend on your phone's settings.
      </AppText>
    </>
  );
  return (
    <SparseScreen footer={footer}>
      <SessionNotice />
      <View style={styles.logo}>
        <AppLogo />
      </View>
      <AppText role="heading" variant="display" style={styles.title}>
        Duebell
      </AppText>
      <AppText isMuted style={styles.tagline}>
        Reminders that get louder until it's done.
      </AppText>
      <IconList items={BENEFITS} />
      {confirmation && <AccountSwitchDialog onAnswer={confirmation.resolve} />}
    </SparseScreen>
  );
}
