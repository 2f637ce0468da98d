import type { Settings } from '@duebell/core';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText/AppText';
import { FieldGroup } from '../../../components/FieldGroup/FieldGroup';
import { SheetRow } from '../../../components/SheetRow/SheetRow';
import { SwitchRow } from '../../../components/SwitchRow/SwitchRow';
import { WeekdayPicker } from '../../../components/WeekdayPicker/WeekdayPicker';
import { formatLocalTime } from '../../../format/dateTimeText';
import { useStoreSelector } from '../../../hooks/useStoreSelector';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { ORDERED_WEEKDAYS } from '../../../services/schedules/localDates';
import { useSettings } from '../useSettings';
import { buildStyles } from './QuietHoursGroup.styles';
import { QuietHoursSheet } from './QuietHoursSheet';

function formatExplanation(settings: Settings, startText: string, endText: string): string {
  if (settings.quietDays.length === 0) {
    return 'Quiet hours are off, so reminders alert at any time.';
  }
  const windowText = `From ${startText} on these days, alerts wait until ${endText}.`;
  return settings.breakthroughInQuiet
    ? `${windowText} Breakthrough reminders still ring.`
    : `${windowText} Breakthrough alarms wait too.`;
}

export function QuietHoursGroup(): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const { settings, saveSettings } = useSettings();
  const uses24HourClock = useStoreSelector(state => state.clock.uses24HourClock);
  // Empty `quietDays` means off, so turning the switch back on needs the previous days.
  const [daysToRestore, setDaysToRestore] = useState(ORDERED_WEEKDAYS);
  const isOn = settings.quietDays.length > 0;
  const startText = formatLocalTime(settings.quietStart, uses24HourClock);
  const endText = formatLocalTime(settings.quietEnd, uses24HourClock);

  function setEnabled(isEnabled: boolean): void {
    if (!isEnabled) {
      setDaysToRestore(settings.quietDays);
    }
    saveSettings({ quietDays: isEnabled ? daysToRestore : [] });
  }

  return (
    <View style={styles.group}>
      <FieldGroup label="Quiet hours">
        <SwitchRow icon={Moon} label="Quiet hours" isOn={isOn} onChange={setEnabled} />
        <SheetRow
          icon={Clock}
          label="From and until"
          value={`${startText} – ${endText}`}
          renderSheet={closeSheet => (
            <QuietHoursSheet
              quietDays={isOn ? settings.quietDays : daysToRestore}
              onClose={closeSheet}
            />
          )}
        />
        <View style={styles.weekdays}>
          <WeekdayPicker
            selectedWeekdays={settings.quietDays}
            onChange={quietDays => saveSettings({ quietDays })}
          />
        </View>
        <SwitchRow
          icon={AlarmClock}
          label="Let alarms through"
          isOn={settings.breakthroughInQuiet}
          onChange={breakthroughInQuiet => saveSettings({ breakthroughInQuiet })}
        />
      </FieldGroup>
      <AppText variant="detail" isMuted style={styles.explanation}>
        {formatExplanation(settings, startText, endText)}
      </AppText>
    </View>
  );
}
