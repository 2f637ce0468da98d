const ONES = 'one|two|three|four|five|six|seven|eight|nine';
const TEENS = 'ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen|eighteen|nineteen';
const TENS = 'twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety';
const ORDINAL_ONES = 'first|second|third|fourth|fifth|sixth|seventh|eighth|ninth';
const ORDINAL_TEENS =
  'tenth|eleventh|twelfth|thirteenth|fourteenth|fifteenth|sixteenth|seventeenth|eighteenth|nineteenth';
const ORDINAL_TENS = 'twentieth|thirtieth';

export const CARDINAL = `(?:\\d{1,4}|(?:${TENS})(?:[ -](?:${ONES}))?|${TEENS}|${ONES})`;
export const ORDINAL = `(?:(?:[12]\\d|3[01]|0?[1-9])(?:st|nd|rd|th)|(?:twenty[ -])?(?:${ORDINAL_ONES})|thirty[ -]first|${ORDINAL_TEENS}|${ORDINAL_TENS})`;
export const HOUR_WORD = `(?:${ONES}|ten|eleven|twelve)`;
export const MINUTE_WORD = `(?:oh[ -](?:${ONES})|${TEENS}|(?:twenty|thirty|forty|fifty)(?:[ -](?:${ONES}))?)`;

function listWordValues(words: string, firstValue: number, step: number): [string, number][] {
  return words.split('|').map((word, index) => [word, firstValue + index * step]);
}

const VALUE_BY_WORD = new Map([
  ['oh', 0],
  ...listWordValues(`${ONES}|${TEENS}`, 1, 1),
  ...listWordValues(`${ORDINAL_ONES}|${ORDINAL_TEENS}`, 1, 1),
  ...listWordValues(TENS, 20, 10),
  ...listWordValues(ORDINAL_TENS, 20, 10),
]);

/** Parses a cardinal or an ordinal, in digits or words: "1.5", "21st", "twenty-first". */
export function parseNumber(text: string): number {
  if (/^\d/.test(text)) {
    return parseFloat(text);
  }
  return text.split(/[ -]/).reduce((sum, word) => sum + (VALUE_BY_WORD.get(word) ?? NaN), 0);
}
