export { parseQuickAdd, type QuickAddOptions, type QuickAddResult } from './parseQuickAdd';
export type { QuickAddField } from './types';
