import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { PillButton } from '../../components/PillButton/PillButton';
import { SparseScreen } from '../../components/SparseScreen/SparseScreen';
import { StateMessage } from '../../components/StateMessage/StateMessage';
import { useServices } from '../../hooks/useServices';

export function LoadFailureScreen(): ReactElement {
  const { session } = useServices();
  return (
    <SparseScreen footer={<PillButton label="Try again" onPress={session.loadLocalData} />}>
      <StateMessage
        icon={TriangleAlert}
        tone="warning"
        message="Duebell couldn't open your reminders. Nothing was changed. Try again, and update the app if it keeps happening."
      />
    </SparseScreen>
  );
}
