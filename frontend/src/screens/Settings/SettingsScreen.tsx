import type { ReactElement } from 'react';

import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';
import { AccountGroup } from './components/AccountGroup';
import { AlertPermissionGroup } from './components/AlertPermissionGroup';
import { AppearanceGroup } from './components/AppearanceGroup';
import { QuietHoursGroup } from './components/QuietHoursGroup';
import { ReminderDefaultsGroup } from './components/ReminderDefaultsGroup';

export function SettingsScreen(): ReactElement {
  return (
    <ScreenFrame title="Settings">
      <AlertPermissionGroup />
      <QuietHoursGroup />
      <ReminderDefaultsGroup />
      <AppearanceGroup />
      <AccountGroup />
    </ScreenFrame>
  );
}
