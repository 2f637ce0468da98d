import { DEFAULT_LEVEL, type Level, type TaskSchedule } from '../schemas/task';
import { toWallClockMs } from '../time';
import { buildTitle } from './buildTitle';
import { getDayStart } from './calendar';
import { findPhrases } from './findPhrases';
import { isRecurring } from './resolveRecurrence';
import { createEmptySchedule, resolveSchedule } from './resolveSchedule';
import { listDayMinutes, swapMeridiem } from './resolveTime';
import { selectPhrases } from './selectPhrases';
import type { Phrase, QuickAddField, ReferenceTime, ReminderParts } from './types';
import { collapseSpaces, getOffsets, mergeRanges, splitWords } from './words';

export interface QuickAddOptions {
  now: Date;
  timezone: string;
  /** The fields that the user cleared. Their words stay in the title. */
  ignoredFields?: readonly QuickAddField[];
}

export interface QuickAddResult extends TaskSchedule {
  /** Not validated: it is empty if the text has only a schedule, and it can be too long. */
  title: string;
  level: Level;
  /** The fields whose words were removed from the title, and which `ignoredFields` can clear. */
  parsedFields: QuickAddField[];
  /** The schedule with the other of AM and PM, if the text named neither. */
  alternativeSchedule: TaskSchedule | null;
  /** Unsupported or ambiguous phrases, as typed. They stay in the title. */
  unsupportedPhrases: string[];
}

/** Five times `MAX_TITLE_LENGTH`. Longer text is not searched, which bounds the time of a parse. */
const MAX_PARSED_LENGTH = 1_000;
const FIELDS: QuickAddField[] = ['date', 'time', 'recurrence', 'level'];

interface Resolution {
  phrases: Phrase[];
  parts: ReminderParts;
  schedule: TaskSchedule | null;
}

/** If the recurrence phrases give no valid series together, they all become unsupported. */
function resolvePhrases(phrases: Phrase[], reference: ReferenceTime): Resolution {
  const parts: ReminderParts = Object.assign({}, ...phrases.map(phrase => phrase.parts));
  const schedule = resolveSchedule(parts, listDayMinutes(parts, reference), reference);
  if (schedule === null && isRecurring(parts)) {
    return resolvePhrases(
      phrases.map(phrase => (phrase.field === 'recurrence' ? { ...phrase, parts: null } : phrase)),
      reference,
    );
  }
  return { phrases, parts, schedule };
}

function resolveAlternative(
  { parts, schedule }: Resolution,
  reference: ReferenceTime,
): TaskSchedule | null {
  const isMeridiemInferred = parts.clockTime?.isMeridiemMissing && !parts.dayPeriod;
  return isMeridiemInferred && schedule?.localDueTime
    ? resolveSchedule(parts, [swapMeridiem(schedule.localDueTime)], reference)
    : null;
}

/** Parses a reminder in plain English. A returned due time is always after `now`. */
export function parseQuickAdd(
  input: string,
  { now, timezone, ignoredFields = [] }: QuickAddOptions,
): QuickAddResult {
  const nowMs = now.getTime();
  const reference = { nowMs, timezone, today: getDayStart(toWallClockMs(nowMs, timezone)) };
  const text = collapseSpaces(input);
  const words = text.length <= MAX_PARSED_LENGTH ? splitWords(text) : [];
  const selectedPhrases = selectPhrases(findPhrases(words, reference), words).filter(
    phrase => !ignoredFields.includes(phrase.field),
  );
  const resolution = resolvePhrases(selectedPhrases, reference);
  const appliedPhrases = resolution.phrases.filter(phrase => phrase.parts !== null);
  const unsupportedPhrases = resolution.phrases.filter(phrase => phrase.parts === null);
  const { dueAt, localDueTime, tzMode, tz, rrule } =
    resolution.schedule ?? createEmptySchedule(timezone);

  return {
    dueAt,
    localDueTime,
    tzMode,
    tz,
    rrule,
    title: buildTitle(text, words, appliedPhrases),
    level: resolution.parts.level ?? DEFAULT_LEVEL,
    parsedFields: FIELDS.filter(field => appliedPhrases.some(phrase => phrase.field === field)),
    alternativeSchedule: resolveAlternative(resolution, reference),
    unsupportedPhrases: mergeRanges(unsupportedPhrases).map(range =>
      text.slice(...getOffsets(words, range)),
    ),
  };
}
