import { getLocalDate } from '@duebell/core';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../../components/AppText/AppText';
import { RoundButton } from '../../../../components/RoundButton/RoundButton';
import { formatLocalDate } from '../../../../format/dateTimeText';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';
import { useStoreSelector } from '../../../../hooks/useStoreSelector';
import { useThemedStyles } from '../../../../hooks/useThemedStyles';
import { selectSettings } from '../../../../redux/selectors/accountSelectors';
import { ProgressRing } from '../ProgressRing/ProgressRing';
import { buildStyles } from './GreetingRow.styles';

function formatGreeting(displayName: string | null): string {
  const firstName = displayName?.split(/\s/)[0];
  return firstName ? `Hi, ${firstName}` : 'Hi there';
}

export function GreetingRow(): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const navigation = useStackNavigation();
  const today = useStoreSelector(({ clock }) => getLocalDate(clock.nowMs, clock.timezone));
  const displayName = useStoreSelector(state => selectSettings(state).displayName);
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="detail" style={styles.date}>
          {formatLocalDate(today, 'dddd D MMMM')}
        </AppText>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.6}

          style={styles.greeting}
        >
          {formatGreeting(displayName)}
        </AppText>
      </View>
      <ProgressRing />
      <RoundButton
        icon={Search}
        accessibilityLabel="Search"
        onPress={() => navigation.navigate('Search')}
      />
      <RoundButton
        icon={Settings}
        accessibilityLabel="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
