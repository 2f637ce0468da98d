import type { ReactElement } from 'react';

import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';

export function HomeScreen(): ReactElement {
  return <ScreenFrame title="Home" />;
}
