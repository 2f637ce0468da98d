import { settingsChangesSchema } from '@duebell/core';
import { useState, type ReactElement } from 'react';

import { TimeField } from '../../../components/DateTimeFields/TimeField';
import { ErrorText } from '../../../components/ErrorText/ErrorText';
import { PillButton } from '../../../components/PillButton/PillButton';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import { useStoreSelector } from '../../../hooks/useStoreSelector';
import { selectSettings } from '../../../redux/selectors/accountSelectors';

interface QuietHoursSheetProps {
  /** Saved with the times, so that saving also turns quiet hours on. */
  quietDays: number[];
  onClose: () => void;
}

export function QuietHoursSheet({ quietDays, onClose }: QuietHoursSheetProps): ReactElement {
  const { settingsEditor } = useServices();
  const settings = useStoreSelector(selectSettings);
  const [quietStart, setQuietStart] = useState(settings.quietStart);
  const [quietEnd, setQuietEnd] = useState(settings.quietEnd);
  const { errorText, runAction } = useAsyncAction();
  const isValid = settingsChangesSchema.safeParse({ quietStart, quietEnd }).success;

  async function saveTimes(): Promise<void> {
    await settingsEditor.updateSettings({ quietStart, quietEnd, quietDays });
    onClose();
  }

  return (
    <Sheet
      title="Quiet hours"
      onClose={onClose}
      footer={
        <PillButton label="Save" isDisabled={!isValid} onPress={() => runAction(saveTimes)} />
      }
    >
      <TimeField label="From" localTime={quietStart} onChange={setQuietStart} />
      <TimeField label="Until" localTime={quietEnd} onChange={setQuietEnd} />
      <ErrorText text={isValid ? errorText : 'Choose two different times.'} />
    </Sheet>
  );
}
