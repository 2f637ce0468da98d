import { createRecurrence, type Recurrence } from '@duebell/core';
import { describe, expect, it } from 'vitest';

import { findRecurrenceError } from './recurrenceErrors';

const START_DATE = '2027-01-12';

describe('findRecurrenceError', () => {
  it.each<[string, Partial<Recurrence>]>([
    ['interval', { interval: 0 }],
    ['interval', { interval: 367 }],
    ['interval', { interval: NaN }],
    ['days', { frequency: 'weekly', weekdays: [] }],
    ['days', { frequency: 'monthly', interval: 2, weekdays: [5], weekdayOrdinals: [5] }],
    ['end', { count: 0 }],
    ['end', { count: 1_001 }],
    ['end', { until: '2027-01-11' }],
  ])('reports the %s field for %o', (expectedField, parts) => {
    const error = findRecurrenceError(createRecurrence('daily', parts), START_DATE);

    expect(error?.field).toBe(expectedField);
  });

  it('accepts a rule that ends on its start date', () => {
    const recurrence = createRecurrence('daily', { until: START_DATE });

    expect(findRecurrenceError(recurrence, START_DATE)).toBeNull();
  });
});
