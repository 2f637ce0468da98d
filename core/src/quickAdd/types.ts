import type { Recurrence } from '../recurrence';
import type { Level } from '../schemas/task';

export type QuickAddField = 'date' | 'time' | 'recurrence' | 'level';

export type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

/** A local date, as the `wallClockMs` of its 00:00. */
export type DateMs = number;

export interface ClockTime {
  /** 1 to 12 if `isMeridiemMissing`. Otherwise 0 to 24, where 24 is the end of the day. */
  hour: number;
  /** Null if only an hour was typed, and negative for a time such as "quarter to 8". */
  minute: number | null;
  isMeridiemMissing: boolean;
}

export interface Duration {
  monthCount: number;
  dayCount: number;
  elapsedMs: number;
}

/** The values that phrases contribute to a reminder. Each one comes from at most one phrase. */
export interface ReminderParts {
  /** Candidate local dates in ascending order. The first that gives a future time is used. */
  dates?: DateMs[];
  clockTime?: ClockTime;
  dayPeriod?: DayPeriod;
  /** Makes the current wall-clock time the default, in place of 09:00. */
  keepsCurrentTime?: boolean;
  /** The due instant of an elapsed time, such as "in 2 hours". */
  fixedDueMs?: number;
  recurrence?: Recurrence;
  weekdays?: number[];
  excludedWeekdays?: number[];
  /** Candidate last dates of a series, in ascending order. */
  untilDates?: DateMs[];
  seriesDuration?: Duration;
  occurrenceCount?: number;
  level?: Level;
}

/**
 * How likely a phrase is to describe the schedule and not the task: `high` for "tomorrow", `medium`
 * for "Monday", `low` for "sun". A lower confidence needs more support from the adjacent words.
 */
export type Confidence = 'high' | 'medium' | 'low';

export interface Interpretation {
  /** Null if the phrase is recognized but unsupported or ambiguous. */
  parts: ReminderParts | null;
  /** Defaults to `high`. */
  confidence?: Confidence;
  /** Defaults to the matcher's field. */
  field?: QuickAddField;
  /** The phrase stays in the title unless this other phrase is selected. */
  requires?: 'recurrence' | 'dateOrRecurrence' | 'previousPhrase';
}

export interface ReferenceTime {
  nowMs: number;
  timezone: string;
  /** The local date of `nowMs` in `timezone`. */
  today: DateMs;
}

export interface MatchContext extends ReferenceTime {
  /** Empty at the start of the text and after punctuation. */
  previousWord: string;
  /** Empty at the end of the text and before punctuation. */
  nextWord: string;
  /** All words before the match, claimed or not, with a space around each. */
  textBefore: string;
  /** All words after the match, in the same form. */
  textAfter: string;
  /** True if an earlier matcher claimed the previous word. */
  isAfterPhrase: boolean;
}

export type MatchGroups = Partial<Record<string, string>>;

export interface Matcher {
  /** What the matcher reads, with an example. */
  name: string;
  field: QuickAddField;
  /** RegExp source of a word that every match contains. Text without it skips this matcher. */
  keyword: string;
  /** RegExp source that matches whole lower-case words, separated by single spaces. */
  pattern: string;
  /** Receives the named groups of `pattern`. Returns null to leave the words to later matchers. */
  interpretMatch: (groups: MatchGroups, context: MatchContext) => Interpretation | null;
}

/** A range of word indexes. `endIndex` is exclusive. */
export interface WordRange {
  startIndex: number;
  endIndex: number;
}

/** Consecutive words that one matcher claimed. */
export interface Phrase extends Interpretation, WordRange {
  confidence: Confidence;
  field: QuickAddField;
}
