import Bot from 'lucide-react-native/icons/bot';
import Bug from 'lucide-react-native/icons/bug';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import appManifest from '../../../app.json';
import { AppLogo } from '../../components/AppLogo/AppLogo';
import { AppText } from '../../components/AppText/AppText';
import { FieldGroup } from '../../components/FieldGroup/FieldGroup';
import { IconList } from '../../components/IconList/IconList';
import { NoticeBanner } from '../../components/NoticeBanner/NoticeBanner';
import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { buildStyles } from './AboutScreen.styles';

const STORED_DATA = [
  { icon: UserRound, text: 'Your name, email, time zone and settings' },
  { icon: ListChecks, text: 'Your reminders and their history' },
  { icon: UsersRound, text: 'Your spaces, requests and their outcomes' },
  { icon: Bot, text: 'Your assistant tokens, but never their secrets' },
];

const PRIVACY_STATEMENTS = [
  { icon: ShieldCheck, text: 'No ads and no trackers. Your data is never sold.' },
  {
    icon: Bug,
    text: 'A crash report holds your account ID and technical details, not your reminders.',
  },
];

export function AboutScreen(): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <ScreenFrame title="About">
      <View style={styles.identity}>
        <AppLogo />
        <View>
          <AppText variant="title">Duebell</AppText>
          <AppText isMuted>Version {appManifest.version}</AppText>
        </View>
      </View>
      <NoticeBanner
        icon={TriangleAlert}
        tone="warning"
        message="Duebell is not for emergencies or life-safety use. Alerts depend on your phone being on, and on its settings."
      />
      <FieldGroup label="What Duebell stores">
        <IconList items={STORED_DATA} />
      </FieldGroup>
      <FieldGroup label="Privacy">
        <IconList items={PRIVACY_STATEMENTS} />
      </FieldGroup>
    </ScreenFrame>
  );
}
