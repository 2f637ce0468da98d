export { formatRecurrence } from './formatRecurrence';
export { parseRecurrence } from './parseRecurrence';
export * from './recurrence';
export * from './schedule';
