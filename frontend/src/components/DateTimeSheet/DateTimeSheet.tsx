import type { Level } from '@duebell/core';
import type { ReactElement } from 'react';

import type { ErrorTexts } from '../../constants/errorTexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText } from '../AppText/AppText';
import { DateTimeFields } from '../DateTimeFields/DateTimeFields';
import { ErrorText } from '../ErrorText/ErrorText';
import { PillButton } from '../PillButton/PillButton';
import { QuietHoursNote } from '../QuietHoursNote/QuietHoursNote';
import { Sheet } from '../Sheet/Sheet';
import { useFutureDateTime } from './useFutureDateTime';

interface DateTimeSheetProps {
  title: string;
  message?: string;
  /** The level of the task that alerts at the chosen time. */
  level: Level;
  confirmLabel: string;
  errorTexts?: ErrorTexts;
  /** The sheet closes when this resolves, and shows the error if it rejects. */
  onConfirm: (timestamp: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a date and time in the future. */
export function DateTimeSheet({
  title,
  message,
  level,
  confirmLabel,
  errorTexts,
  onConfirm,
  onClose,
}: DateTimeSheetProps): ReactElement {
  const dateTime = useFutureDateTime();
  const { isPending, errorText, runAction } = useAsyncAction(errorTexts);
  const footer = (
    <>
      <QuietHoursNote timestamp={dateTime.timestamp} level={level} />
      <ErrorText text={dateTime.errorText ?? errorText} />
      <PillButton
        label={confirmLabel}
        isDisabled={dateTime.errorText !== null}
        isPending={isPending}
        onPress={() => runAction(() => onConfirm(dateTime.timestamp).then(onClose))}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {message !== undefined && <AppText isMuted>{message}</AppText>}
      <DateTimeFields value={dateTime.value} onChange={dateTime.setValue} />
    </Sheet>
  );
}
