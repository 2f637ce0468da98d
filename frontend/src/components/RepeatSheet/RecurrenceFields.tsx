import {
  addDays,
  MAX_INTERVAL_BY_FREQUENCY,
  MAX_RECURRENCE_COUNT,
  type Frequency,
  type Recurrence,
} from '@duebell/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDaySelection, FREQUENCY_TEXTS } from '../../format/recurrenceText';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { listDaySelections } from '../../services/schedules/recurrenceDays';
import { Chip } from '../Chip/Chip';
import { ChipRow } from '../ChipRow/ChipRow';
import { DateField } from '../DateTimeFields/DateField';
import { ErrorText } from '../ErrorText/ErrorText';
import { NumberStepper } from '../NumberStepper/NumberStepper';
import { WeekdayPicker } from '../WeekdayPicker/WeekdayPicker';
import type { RecurrenceFieldError } from './recurrenceErrors';
import { buildStyles } from './RecurrenceFields.styles';

const INITIAL_COUNT = 10;
const INITIAL_UNTIL_DAY_COUNTS: Record<Frequency, number> = {
  daily: 7,
  weekly: 91,
  monthly: 366,
  yearly: 5 * 366,
};

interface RecurrenceEditorProps {
  /** Its `until` is a local date. */
  recurrence: Recurrence;
  startDate: string;
  onChange: (recurrence: Recurrence) => void;
}

function MonthDayChips({ recurrence, startDate, onChange }: RecurrenceEditorProps): ReactElement {
  const selectedText = formatDaySelection(recurrence);
  const selections = listDaySelections(startDate);
  // Quick add and agents write rules that the editor does not offer, such as "the 1st and 15th".
  const isOffered = selections.some(selection => formatDaySelection(selection) === selectedText);
  return (
    <ChipRow>
      {(isOffered ? selections : [recurrence, ...selections]).map(selection => {
        const text = formatDaySelection(selection);
        return (
          <Chip
            key={text}
            label={`On ${text}`}
            isSelected={text === selectedText}
            onPress={() => onChange({ ...recurrence, ...selection })}
          />
        );
      })}
    </ChipRow>
  );
}

function EndFields({ recurrence, startDate, onChange }: RecurrenceEditorProps): ReactElement {
  const { frequency, count, until } = recurrence;

  function changeEnd(end: Partial<Pick<Recurrence, 'count' | 'until'>>): void {
    onChange({ ...recurrence, count: null, until: null, ...end });
  }

  return (
    <>
      <ChipRow>
        <Chip
          label="No end"
          isSelected={count === null && until === null}
          onPress={() => changeEnd({})}
        />
        <Chip
          label="End after"
          isSelected={count !== null}
          onPress={() => changeEnd({ count: count ?? INITIAL_COUNT })}
        />
        <Chip
          label="End on date"
          isSelected={until !== null}
          onPress={() =>
            changeEnd({ until: until ?? addDays(startDate, INITIAL_UNTIL_DAY_COUNTS[frequency]) })
          }
        />
      </ChipRow>
      {count !== null && (
        <NumberStepper
          label="After"
          unit="time"
          value={count}
          maxValue={MAX_RECURRENCE_COUNT}
          onChange={newCount => changeEnd({ count: newCount })}
        />
      )}
      {until !== null && (
        <DateField
          label="Last day"
          localDate={until}
          onChange={localDate => changeEnd({ until: localDate })}
        />
      )}
    </>
  );
}

/** The interval, the days and the end of a rule. */
export function RecurrenceFields({
  error,
  ...editorProps
}: RecurrenceEditorProps & { error: RecurrenceFieldError | null }): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const { recurrence, onChange } = editorProps;
  const { frequency } = recurrence;
  return (
    <>
      <View style={styles.section}>
        <NumberStepper
          label="Every"
          unit={FREQUENCY_TEXTS[frequency].unit}
          value={recurrence.interval}
          maxValue={MAX_INTERVAL_BY_FREQUENCY[frequency]}
          onChange={interval => onChange({ ...recurrence, interval })}
        />
        {error?.field === 'interval' && <ErrorText text={error.text} />}
        {frequency === 'weekly' && (
          <WeekdayPicker
            selectedWeekdays={recurrence.weekdays}
            onChange={weekdays => onChange({ ...recurrence, weekdays })}
          />
        )}
        {frequency === 'monthly' && <MonthDayChips {...editorProps} />}
        {error?.field === 'days' && <ErrorText text={error.text} />}
      </View>
      <View style={styles.section}>
        <EndFields {...editorProps} />
        {error?.field === 'end' && <ErrorText text={error.text} />}
      </View>
    </>
  );
}
