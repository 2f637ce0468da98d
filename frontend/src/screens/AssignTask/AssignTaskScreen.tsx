import type { ReactElement } from 'react';

import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';

export function AssignTaskScreen(): ReactElement {
  return <ScreenFrame title="AssignTask" />;
}
