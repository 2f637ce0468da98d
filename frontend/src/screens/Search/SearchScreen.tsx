import type { ReactElement } from 'react';

import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';

export function SearchScreen(): ReactElement {
  return <ScreenFrame title="Search" />;
}
