import type { ReactElement } from 'react';

import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';

export function AboutScreen(): ReactElement {
  return <ScreenFrame title="About" />;
}
