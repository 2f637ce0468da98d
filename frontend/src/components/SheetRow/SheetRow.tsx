import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { FieldRow } from '../FieldRow/FieldRow';

interface SheetRowProps {
  icon: LucideIcon;
  label: string;
  value: string;
  isReadOnly?: boolean;
  renderSheet: (closeSheet: () => void) => ReactElement;
}

/** A `FieldRow` that opens the sheet in which its value is edited. */
export function SheetRow({ isReadOnly, renderSheet, ...rowProps }: SheetRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <FieldRow {...rowProps} onPress={isReadOnly ? undefined : openSheet} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
