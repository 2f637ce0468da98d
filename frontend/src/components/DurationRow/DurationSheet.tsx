import { MINUTE_MS } from '@duebell/core';
import { useState, type ReactElement } from 'react';
import type { ZodNumber } from 'zod';

import { formatDuration } from '../../format/dateTimeText';
import { AppText } from '../AppText/AppText';
import { Chip } from '../Chip/Chip';
import { ChipRow } from '../ChipRow/ChipRow';
import { PillButton } from '../PillButton/PillButton';
import { Sheet } from '../Sheet/Sheet';
import { TextField } from '../TextField/TextField';

export interface DurationProps {
  valueMin: number;
  onChange: (valueMin: number) => void;
}

interface DurationSheetProps extends DurationProps {
  title: string;
  explanation: string;
  presetsMin: number[];
  schema: ZodNumber;
  onClose: () => void;
}

export function DurationSheet({
  title,
  explanation,
  presetsMin,
  schema,
  valueMin,
  onChange,
  onClose,
}: DurationSheetProps): ReactElement {
  const [customText, setCustomText] = useState(String(valueMin));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const customMin =
    customText.trim() === '' ? undefined : schema.safeParse(Number(customText)).data;
  const rangeText = `Enter a whole number from ${schema.minValue} to ${schema.maxValue}.`;

  function chooseDuration(durationMin: number): void {
    onChange(durationMin);
    onClose();
  }

  function submitCustomDuration(): void {
    setHasSubmitted(true);
    if (customMin !== undefined) {
      chooseDuration(customMin);
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<PillButton label="Done" onPress={submitCustomDuration} />}
    >
      <AppText isMuted>{explanation}</AppText>
      <ChipRow>
        {presetsMin.map(presetMin => (
          <Chip
            key={presetMin}
            label={presetMin === 0 ? 'None' : formatDuration(presetMin * MINUTE_MS)}
            isSelected={presetMin === customMin}
            onPress={() => chooseDuration(presetMin)}
          />
        ))}
      </ChipRow>
      <TextField
        label="Minutes"
        value={customText}
        errorText={hasSubmitted && customMin === undefined ? rangeText : null}
        inputMode="numeric"
        selectTextOnFocus
        onChangeText={setCustomText}
        onSubmitEditing={submitCustomDuration}
      />
    </Sheet>
  );
}
