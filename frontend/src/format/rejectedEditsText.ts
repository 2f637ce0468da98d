import { getErrorCodeText, type ErrorTexts } from '../constants/errorTexts';
import type { RejectedEdit } from '../redux/actions';

const MAX_LINE_COUNT = 3;

const REJECTION_TEXTS: ErrorTexts = { settings_invalid: 'Please check your settings.' };

function formatRejectedEdit({ code, taskTitle }: RejectedEdit): string {
  const subject = taskTitle === null ? 'A change' : `Your change to “${taskTitle}”`;
  return `${subject} wasn't saved. ${getErrorCodeText(code, REJECTION_TEXTS)}`;
}

/** Returns one line for each distinct rejection, up to `MAX_LINE_COUNT`, and counts the others. */
export function formatRejectedEditsText(edits: RejectedEdit[]): string {
  const lines = [...new Set(edits.map(formatRejectedEdit))];
  const text = lines.slice(0, MAX_LINE_COUNT).join('\n');
  const omittedCount = lines.length - MAX_LINE_COUNT;
  return omittedCount > 0 ? `${text}\nAnd ${omittedCount} more.` : text;
}
