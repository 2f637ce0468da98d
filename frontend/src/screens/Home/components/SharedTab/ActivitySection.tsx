import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../../components/AppText/AppText';
import { FieldGroup } from '../../../../components/FieldGroup/FieldGroup';
import { PillButton } from '../../../../components/PillButton/PillButton';
import { SectionHeading } from '../../../../components/SectionHeading/SectionHeading';
import { showErrorToast } from '../../../../components/ToastHost/showToast';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useServices } from '../../../../hooks/useServices';
import { useStoreSelector } from '../../../../hooks/useStoreSelector';
import { EventRow } from './EventRow';
import { useVisibleCount } from './useVisibleCount';

export function ActivitySection(): ReactElement {
  const { spaces } = useServices();
  const { events, nextCursor } = useStoreSelector(state => state.shared.feed);
  const { visibleCount, showMoreRows } = useVisibleCount();
  const { isPending, runAction } = useAsyncAction();
  const hasHiddenEvents = events.length > visibleCount;

  async function showMoreEvents(): Promise<void> {
    if (!hasHiddenEvents) {
      await spaces.loadOlderEvents();
    }
    showMoreRows();
  }

  return (
    <View>
      <SectionHeading title="Activity" />
      {events.length === 0 ? (
        <AppText isMuted>Open a space and assign a task. You'll hear how it went here.</AppText>
      ) : (
        <FieldGroup>
          {events.slice(0, visibleCount).map(event => (
            <EventRow key={event.id} event={event} />
          ))}
        </FieldGroup>
      )}
      {(hasHiddenEvents || nextCursor !== null) && (
        <PillButton
          label="Show more"
          accessibilityLabel="Show more in Activity"
          variant="plain"
          isPending={isPending}
          onPress={() => runAction(() => showMoreEvents().catch(showErrorToast))}
        />
      )}
    </View>
  );
}
