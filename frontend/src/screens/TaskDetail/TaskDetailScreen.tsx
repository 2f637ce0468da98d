import type { ReactElement } from 'react';

import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';

export function TaskDetailScreen(): ReactElement {
  return <ScreenFrame title="TaskDetail" />;
}
