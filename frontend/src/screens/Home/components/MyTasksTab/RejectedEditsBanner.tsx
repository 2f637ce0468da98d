import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { NoticeBanner } from '../../../../components/NoticeBanner/NoticeBanner';
import { showErrorToast } from '../../../../components/ToastHost/showToast';
import { formatRejectedEditsText } from '../../../../format/rejectedEditsText';
import { useServices } from '../../../../hooks/useServices';
import { useStoreSelector } from '../../../../hooks/useStoreSelector';

export function RejectedEditsBanner(): ReactElement | null {
  const { synchronizer } = useServices();
  const rejectedEdits = useStoreSelector(state => state.taskQueue.rejectedEdits);
  if (rejectedEdits.length === 0) {
    return null;
  }
  return (
    <NoticeBanner
      icon={TriangleAlert}
      tone="danger"
      message={formatRejectedEditsText(rejectedEdits)}
      action={{
        label: 'Got it',
        onPress: () => synchronizer.dismissRejectedEdits().catch(showErrorToast),
      }}
    />
  );
}
