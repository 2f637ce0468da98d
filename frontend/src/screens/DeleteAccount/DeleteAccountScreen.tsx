import type { ReactElement } from 'react';

import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';

export function DeleteAccountScreen(): ReactElement {
  return <ScreenFrame title="DeleteAccount" />;
}
