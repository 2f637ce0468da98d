import type { ReactElement } from 'react';

import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';

export function SpaceScreen(): ReactElement {
  return <ScreenFrame title="Space" />;
}
