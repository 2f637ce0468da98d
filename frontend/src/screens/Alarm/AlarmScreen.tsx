import { toTimestamp } from '@duebell/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText/AppText';
import { CompactView } from '../../components/CompactView/CompactView';
import { ALARM_COLORS } from '../../constants/alarmColors';
import { formatTimePhrase } from '../../format/shortTimeText';
import { useClock } from '../../hooks/useClock';
import type { RingingAlarm } from '../../redux/slices/alertsSlice';
import type { ClockReading } from '../../redux/slices/clockSlice';
import { formatOverdueText } from '../../services/alerts/alertText';
import { SNOOZE_ACTION_MIN } from '../../services/alerts/notificationChannels';
import { TRIAL_TASK_ID } from '../../services/alerts/trialAlarm';
import { styles } from './AlarmScreen.styles';
import { AlarmButton } from './components/AlarmButton';
import { PulsingAlarmIcon } from './components/PulsingAlarmIcon';
import { useAlarmAnswer } from './useAlarmAnswer';

const MAX_DISPLAY_TITLE_LENGTH = 30;

const BUTTONS = [
  { button: 'done', label: 'Done', variant: 'filled', icon: Check },
  { button: 'snooze', label: `Snooze ${SNOOZE_ACTION_MIN} min`, variant: 'tinted' },
  { button: 'open', label: 'Open', variant: 'plain' },
] as const;

function formatAlarmTexts(
  alarm: RingingAlarm,
  clock: ClockReading,
): { status: string; detail: string } {
  if (alarm.taskId === TRIAL_TASK_ID) {
    return { status: 'This is how it rings', detail: 'Any button stops it.' };
  }
  const dueAt = toTimestamp(alarm.dueAtMs);
  // The store's clock can be up to a minute old when the alarm fires.
  const nowMs = Math.max(clock.nowMs, alarm.fireAtMs);
  return {
    status: formatOverdueText(nowMs - alarm.dueAtMs),
    detail: `Due ${formatTimePhrase(dueAt, clock)}`,
  };
}

export function AlarmScreen({ alarm }: { alarm: RingingAlarm }): ReactElement {
  const insets = useSafeAreaInsets();
  const { status, detail } = formatAlarmTexts(alarm, useClock());
  const { answerAlarm, isPending, errorText } = useAlarmAnswer(alarm);
  return (
    <CompactView
      role="alertdialog"
      aria-label="Alarm"
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar barStyle="light-content" />
      <ScrollView contentContainerStyle={styles.summary} alwaysBounceVertical={false}>
        <PulsingAlarmIcon />
        <AppText
          role="heading"
          numberOfLines={3}
          variant={alarm.title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
          color={ALARM_COLORS.text}
          style={styles.text}
        >
          {alarm.title}
        </AppText>
        <AppText variant="heading" color={ALARM_COLORS.mutedText} style={styles.text}>
          {status}
        </AppText>
        <AppText color={ALARM_COLORS.mutedText} style={styles.text}>
          {detail}
        </AppText>
      </ScrollView>
      <View style={styles.buttons}>
        {errorText !== null && (
          <AppText
            role="alert"
            aria-live="polite"
            variant="label"
            color={ALARM_COLORS.text}
            style={styles.text}
          >
            {errorText}
          </AppText>
        )}
        {BUTTONS.map(({ button, ...buttonProps }) => (
          <AlarmButton
            key={button}
            {...buttonProps}
            isDisabled={isPending}
            onPress={() => answerAlarm(button)}
          />
        ))}
      </View>
    </CompactView>
  );
}
