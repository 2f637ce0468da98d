import type { ReactElement } from 'react';

import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';

export function PermissionsScreen(): ReactElement {
  return <ScreenFrame title="Permissions" />;
}
