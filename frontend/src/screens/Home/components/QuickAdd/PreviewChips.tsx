import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Chip } from '../../../../components/Chip/Chip';
import { ChipRow } from '../../../../components/ChipRow/ChipRow';
import { LEVEL_BADGES } from '../../../../constants/levels';
import type { Tone } from '../../../../constants/palette';
import { formatDay, formatLocalTime, formatTimeOfDay } from '../../../../format/dateTimeText';
import { formatRecurrenceText } from '../../../../format/recurrenceText';
import { formatTzMode } from '../../../../format/timezoneText';
import { useClock } from '../../../../hooks/useClock';
import { PreviewFieldSheet, type PreviewField } from './PreviewFieldSheet';
import type { QuickAdd } from './useQuickAdd';

const FIELD_NAMES: Record<PreviewField, string> = {
  date: 'Due date',
  time: 'Due time',
  level: 'Level',
  recurrence: 'Repeat',
  tzMode: 'Time zone',
};

/** One chip for each field of the draft. Pressing a chip opens the field's sheet. */
export function PreviewChips({ quickAdd }: { quickAdd: QuickAdd }): ReactElement {
  const clock = useClock();
  const [openField, setOpenField] = useState<PreviewField | null>(null);
  const { draft, alternativeTime } = quickAdd.preview;
  const { dueAt } = draft;
  const recurrenceText = draft.rrule === null ? 'Once' : formatRecurrenceText(draft);

  function renderChip(
    field: PreviewField,
    chip: { label: string; icon: LucideIcon; tone?: Tone },
  ): ReactElement {
    return (
      <Chip
        {...chip}
        accessibilityLabel={`${FIELD_NAMES[field]}: ${chip.label}`}
        onPress={() => {
          Keyboard.dismiss();
          setOpenField(field);
        }}
      />
    );
  }

  return (
    <>
      <ChipRow>
        {dueAt === null
          ? renderChip('date', { label: 'No due time', icon: CalendarPlus, tone: 'danger' })
          : renderChip('date', { label: formatDay(dueAt, clock), icon: Calendar })}
        {dueAt !== null &&
          renderChip('time', { label: formatTimeOfDay(dueAt, clock), icon: Clock })}
        {alternativeTime !== null && (
          <Chip
            label={`${formatLocalTime(alternativeTime, clock.uses24HourClock)} instead?`}
            icon={ArrowLeftRight}
            isSuggestion
            onPress={quickAdd.toggleAlternativeTime}
          />
        )}
        {renderChip('level', LEVEL_BADGES[draft.level])}
        {renderChip('recurrence', { label: recurrenceText, icon: Repeat })}
        {dueAt !== null && renderChip('tzMode', { label: formatTzMode(draft), icon: Globe })}
      </ChipRow>
      {openField !== null && (
        <PreviewFieldSheet
          field={openField}
          quickAdd={quickAdd}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}
