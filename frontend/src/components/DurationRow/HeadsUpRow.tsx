import { headsUpMinSchema, MINUTE_MS } from '@duebell/core';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { formatDuration } from '../../format/dateTimeText';
import { SheetRow } from '../SheetRow/SheetRow';
import { DurationSheet, type DurationProps } from './DurationSheet';

const PRESETS_MIN = [0, 5, 10, 15, 30, 60, 120, 1_440];

export function HeadsUpRow({ valueMin, onChange }: DurationProps): ReactElement {
  return (
    <SheetRow
      icon={Bell}
      label="Heads-up"
      value={valueMin === 0 ? 'None' : `${formatDuration(valueMin * MINUTE_MS)} before`}
      renderSheet={closeSheet => (
        <DurationSheet
          title="Heads-up"
          explanation="How long before it's due you get a soft first alert."
          presetsMin={PRESETS_MIN}
          schema={headsUpMinSchema}
          valueMin={valueMin}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}
