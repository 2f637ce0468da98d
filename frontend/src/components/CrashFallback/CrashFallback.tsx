import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { PillButton } from '../PillButton/PillButton';
import { SparseScreen } from '../SparseScreen/SparseScreen';
import { StateMessage } from '../StateMessage/StateMessage';

/** Replaces the screens after a render error. Sync and alerts run outside React and continue. */
export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <SparseScreen footer={<PillButton label="Try again" onPress={resetErrorBoundary} />}>
      <StateMessage
        icon={TriangleAlert}
        tone="warning"
        message="Something went wrong on this screen. Your reminders are safe and their alerts are still set."
      />
    </SparseScreen>
  );
}
