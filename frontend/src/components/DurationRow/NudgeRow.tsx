import { MINUTE_MS, nudgeMinSchema } from '@duebell/core';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { formatDuration } from '../../format/dateTimeText';
import { SheetRow } from '../SheetRow/SheetRow';
import { DurationSheet, type DurationProps } from './DurationSheet';

const PRESETS_MIN = [5, 10, 15, 20, 30, 60, 120, 240];

export function NudgeRow({ valueMin, onChange }: DurationProps): ReactElement {
  return (
    <SheetRow
      icon={Timer}
      label="First nudge"
      value={`After ${formatDuration(valueMin * MINUTE_MS)}`}
      renderSheet={closeSheet => (
        <DurationSheet
          title="First nudge"
          explanation="How long after it's due the nudges start. A Breakthrough reminder rings its alarm then."
          presetsMin={PRESETS_MIN}
          schema={nudgeMinSchema}
          valueMin={valueMin}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}
