import type { ReactElement } from 'react';

import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';

export function SettingsScreen(): ReactElement {
  return <ScreenFrame title="Settings" />;
}
