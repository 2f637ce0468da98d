import type { ReactElement } from 'react';

import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';
import { AppearanceGroup } from './components/AppearanceGroup';

export function SettingsScreen(): ReactElement {
  return (
    <ScreenFrame title="Settings">
      <AppearanceGroup />
    </ScreenFrame>
  );
}
