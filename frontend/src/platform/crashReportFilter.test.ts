import { describe, expect, it } from 'vitest';

import { filterCrashReport } from './crashReportFilter';

const USER_TEXT = 'Call the clinic';

describe('filterCrashReport', () => {
  it.each([
    ['message', USER_TEXT],
    ['exception', { values: [{ type: 'SyntaxError', value: USER_TEXT }] }],
    ['breadcrumbs', [{ message: USER_TEXT }]],
    ['request', { data: USER_TEXT }],
    ['extra', { __serialized__: { title: USER_TEXT } }],
    ['tags', { title: USER_TEXT }],
    ['user', { id: 'user-1', username: USER_TEXT }],
    ['contexts', { device: { name: USER_TEXT }, state: { title: USER_TEXT } }],
  ])('removes user text from %s', (fieldName, value) => {
    const report = filterCrashReport({ type: undefined, [fieldName]: value });

    expect(JSON.stringify(report)).not.toContain(USER_TEXT);
  });

  it('keeps the user id, release, error type and stack trace', () => {
    const event = {
      type: undefined,
      release: 'app.duebell@1.0.0',
      user: { id: 'user-1' },
      exception: { values: [{ type: 'TypeError', stacktrace: { frames: [{ lineno: 12 }] } }] },
    };

    expect(filterCrashReport(event)).toMatchObject(event);
  });
});
