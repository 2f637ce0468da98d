import type { ReactElement } from 'react';

import { ScreenFrame } from '../../components/ScreenFrame/ScreenFrame';

export function AgentAccessScreen(): ReactElement {
  return <ScreenFrame title="AgentAccess" />;
}
