/** AsyncStorage binds each key as a SQLite variable, and SQLite allows 999 before Android 12. */
const MAX_BATCH_KEY_COUNT = 900;

export function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let startIndex = 0; startIndex < keys.length; startIndex += MAX_BATCH_KEY_COUNT) {
    batches.push(keys.slice(startIndex, startIndex + MAX_BATCH_KEY_COUNT));
  }
  return batches;
}
