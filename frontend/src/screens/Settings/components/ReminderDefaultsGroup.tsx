import type { ReactElement } from 'react';

import { HeadsUpRow } from '../../../components/DurationRow/HeadsUpRow';
import { NudgeRow } from '../../../components/DurationRow/NudgeRow';
import { FieldGroup } from '../../../components/FieldGroup/FieldGroup';
import { useSettings } from '../useSettings';

export function ReminderDefaultsGroup(): ReactElement {
  const { settings, saveSettings } = useSettings();
  return (
    <FieldGroup label="New reminders">
      <HeadsUpRow
        valueMin={settings.defaultHeadsUpMin}
        onChange={defaultHeadsUpMin => saveSettings({ defaultHeadsUpMin })}
      />
      <NudgeRow
        valueMin={settings.defaultNudgeMin}
        onChange={defaultNudgeMin => saveSettings({ defaultNudgeMin })}
      />
    </FieldGroup>
  );
}
