import { describe, expect, it } from 'vitest';

import { listLocalOccurrences, parseText } from '../../../dev/testing/quickAdd';
// The expected results are model-labelled.
import cases from './cases/quick-add.json';

describe('parseQuickAdd', () => {
  it.each(cases)('$category: $text', ({ text, now, timezone, expected }) => {
    const result = parseText(text, { now: new Date(now), timezone });

    const [dueLocal = null, ...nextLocal] = listLocalOccurrences(result, 4);
    expect({
      title: result.title,
      dueLocal,
      nextLocal: result.rrule ? nextLocal : null,
      level: result.level,
    }).toEqual(expected);
  });
});

describe('title', () => {
  it.each([
    ['Dentist (tomorrow, 3pm)', 'Dentist'],
    ['Dentist (tomorrow, bring card)', 'Dentist (bring card)'],
    ['Dentist - tomorrow - 3pm', 'Dentist'],
    ['call Bob—tomorrow at 3', 'call Bob'],
    ['call Bob, tomorrow, about rent', 'call Bob about rent'],
    ['Tomorrow: call Bob', 'call Bob'],
    ['tomorrow .NET talk', '.NET talk'],
  ])('drops the punctuation around the date in "%s"', (text, expectedTitle) => {
    expect(parseText(text).title).toBe(expectedTitle);
  });

  it.each([
    'Please remind me to call Al',
    'remind me tomorrow at 5 to call Al',
    'remind me Monday call Al',
    'tomorrow remind me to call Al',
    '!! remind me to call Al',
  ])('drops the request from "%s"', text => {
    expect(parseText(text).title).toBe('call Al');
  });

  it.each([
    'buy 2 tickets',
    'room 8',
    'sun cream',
    'Monday report',
    'work on Monday report',
    'watch Friday Night Lights',
    'Black Friday',
    'study for SAT',
    'write weekly report',
    "print tomorrow's agenda",
    'look at 3 flats',
    'meet at 10 Downing Street',
    'stop at 7-Eleven',
    'bake at 200',
    'count from 1 to 10',
    'buy 3/4 inch pipe',
    'read John 3:16',
    'move sofa to the 2nd floor',
    'midnight snack ideas',
    'notes from Monday',
    'print in 3D',
    'hand in 3 month report',
    'check in 2 hours before the flight',
    'everyday moisturiser',
    "plan Ava's 5th",
    'meet at 5th and Main',
    'look at 3 phone cases',
    'print Friday pay slip',
    'book Friday night cinema tickets',
  ])('keeps all of "%s", which has no schedule', text => {
    expect(parseText(text)).toMatchObject({ title: text, dueAt: null, unsupportedPhrases: [] });
  });

  it.each([
    ['send Monday report tomorrow', 'send Monday report'],
    ['buy tickets for Saturday night tomorrow', 'buy tickets for Saturday night'],
    ['cancel the 3pm meeting tomorrow', 'cancel the 3pm meeting'],
    ['movie night Friday', 'movie night'],
    ['weekly call Friday', 'weekly call'],
    ['book table for 4 tomorrow', 'book table for 4'],
    ['book table for 6 tomorrow morning', 'book table for 6'],
    ['buy 12 tomorrow morning', 'buy 12'],
    ['pay Al 7.50 tomorrow', 'pay Al 7.50'],
    ['put the heating on tomorrow', 'put the heating on'],
    ['stop by tomorrow', 'stop by'],
    ['watch “The Day After Tomorrow” Friday', 'watch “The Day After Tomorrow”'],
  ])('keeps the look-alike beside the date in "%s"', (text, expectedTitle) => {
    expect(parseText(text)).toMatchObject({
      title: expectedTitle,
      dueAt: '2027-01-08T08:00:00.000Z',
      rrule: null,
    });
  });

  it.each([
    ['call plumber Monday morning kitchen leak', 'call plumber kitchen leak'],
    ['dentist Monday morning take insurance card', 'dentist take insurance card'],
    ['call bank Monday ask about fees', 'call bank ask about fees'],
  ])('omits the date between the two clauses of "%s"', (text, expectedTitle) => {
    expect(parseText(text)).toMatchObject({
      title: expectedTitle,
      dueAt: '2027-01-11T08:00:00.000Z',
    });
  });

  it.each(['read chapter 9', 'cook for 6', 'watch Toy Story 3'])(
    'keeps the number in "%s tonight"',
    title => {
      expect(parseText(`${title} tonight`)).toMatchObject({ title, localDueTime: '20:00' });
    },
  );

  it('is empty when the text has only a schedule', () => {
    expect(parseText('tomorrow at 5').title).toBe('');
  });

  it.each(['at 5 ', '-', ', ', 'remind '])('is the whole text for 100 kB of "%s"', unit => {
    const text = `${unit.repeat(100_000 / unit.length)}task 5pm`;

    expect(parseText(text)).toMatchObject({ title: text, dueAt: null });
  });
});

describe('level', () => {
  it.each([
    'insulin!!',
    '!!insulin',
    'insulin !!!',
    '‼️ insulin',
    'insulin❗❗',
    'insulin！！',
    '!! insulin !!',
  ])('is breakthrough for "%s"', text => {
    expect(parseText(text)).toMatchObject({ title: 'insulin', level: 'breakthrough' });
  });
});

describe('unsupportedPhrases', () => {
  it.each([
    'every 4 hours',
    'hourly',
    'twice a day',
    '3x a day',
    'every morning and night',
    'every March',
    'every 0 days',
    'every 500 days',
    'every February 30',
    'every Monday until tomorrow',
    'on 3/4',
    'Feb 30',
    'Jan 3 2020',
    'in 9999 years',
    'in a few days',
    'in 3 business days',
    'at 3pm EST',
  ])('reports "%s" and keeps it in the title', phrase => {
    expect(parseText(`task ${phrase}`)).toMatchObject({
      title: `task ${phrase}`,
      dueAt: null,
      unsupportedPhrases: [phrase],
    });
  });

  it.each([
    ['daily at 8am and 8pm', '8pm'],
    ['every Monday at 8am and Thursday at 6pm', 'Thursday at 6pm'],
  ])('reports the second schedule in "%s"', (phrase, expectedPhrase) => {
    expect(parseText(`task ${phrase}`)).toMatchObject({
      localDueTime: '08:00',
      unsupportedPhrases: [expectedPhrase],
    });
  });
});

describe('parsedFields', () => {
  it.each([
    ['task', []],
    ['task tonight', ['date']],
    ['task in 45 min', ['time']],
    ['task every morning', ['recurrence']],
    ['task daily from Monday at 6pm !!', ['date', 'time', 'recurrence', 'level']],
  ])('lists the fields that have words in "%s"', (text, expectedFields) => {
    expect(parseText(text).parsedFields).toEqual(expectedFields);
  });
});

describe('ignoredFields', () => {
  it.each([
    ['date', { title: 'gym starting Monday', dueAt: '2027-01-07T17:00:00.000Z' }],
    ['time', { title: 'gym at 6pm', localDueTime: '09:00' }],
    ['recurrence', { title: 'gym daily for 5 days', rrule: null }],
    ['level', { title: 'gym !!', level: 'firm' }],
  ] as const)('returns the words of %s to the title', (field, expected) => {
    const text = 'gym daily for 5 days starting Monday at 6pm !!';

    expect(parseText(text, { ignoredFields: [field] })).toMatchObject(expected);
  });

  it('does not replace an ignored date with a look-alike', () => {
    const text = 'buy tickets for Saturday tomorrow';

    expect(parseText(text, { ignoredFields: ['date'] })).toMatchObject({
      title: text,
      dueAt: null,
    });
  });
});
