import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { ButtonPair } from '../ButtonPair/ButtonPair';
import { PillButton } from '../PillButton/PillButton';
import { Sheet } from '../Sheet/Sheet';

export interface ClearAction {
  label: string;
  onClear: () => void;
}

interface FieldSheetProps extends PropsWithChildren {
  title: string;
  /** Stays above the buttons while the content scrolls. */
  summary?: ReactNode;
  isInvalid?: boolean;
  clearAction?: ClearAction;
  onDone: () => void;
  onClose: () => void;
}

/** Edits one field. Done and `clearAction` apply and close, and any other close discards. */
export function FieldSheet({
  title,
  summary,
  isInvalid,
  clearAction,
  onDone,
  onClose,
  children,
}: FieldSheetProps): ReactElement {
  function applyAndClose(applyChange: () => void): void {
    applyChange();
    onClose();
  }

  const doneButton = { label: 'Done', isDisabled: isInvalid, onPress: () => applyAndClose(onDone) };
  const footer = (
    <>
      {summary}
      {clearAction ? (
        <ButtonPair
          secondary={{
            label: clearAction.label,
            onPress: () => applyAndClose(clearAction.onClear),
          }}
          primary={doneButton}
        />
      ) : (
        <PillButton {...doneButton} />
      )}
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
    </Sheet>
  );
}
