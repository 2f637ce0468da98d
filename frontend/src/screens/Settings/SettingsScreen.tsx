import type { ReactElement } from 'react';

import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';
import { AccountGroup } from './components/AccountGroup';
import { AppearanceGroup } from './components/AppearanceGroup';
import { QuietHoursGroup } from './components/QuietHoursGroup';
import { ReminderDefaultsGroup } from './components/ReminderDefaultsGroup';

export function SettingsScreen(): ReactElement {
  return (
    <ScreenFrame title="Settings">
      <QuietHoursGroup />
      <ReminderDefaultsGroup />
      <AppearanceGroup />
      <AccountGroup />
    </ScreenFrame>
  );
}
