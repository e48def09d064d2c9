import { getEventFields, previewSchedule } from './helpers';

const previewRow = (cells, options) =>
  previewSchedule(
    [Object.keys(cells).join('\t') + '\t', Object.values(cells).join('\t') + '\t'],
    options,
  );

const parseRow = (cells, options) => getEventFields(previewRow(cells, options))[0];

describe('dates', () => {
  test.each([
    '3/9/2027',
    '03-09-27',
    '3.9.2027',
    '2027/03/09',
    '2027-03-09',
    '20270309',
    '46455',
    'Tues. March 9th, 2027',
    '9-Mar-27',
    '9 March 2027',
    'Tue 3/9',
    '3/9/2027 (Tue)',
    'Mar 9',
  ])('reads %s', (date) => {
    expect(parseRow({ Date: date }).day).toBe('2027-03-09');
  });

  test.each([
    'Jul 12-16, 2027',
    '7/12 - 7/16',
    '7/12-7/16/2027',
    'July 12 to July 16',
    '2027-07-12 to 2027-07-16',
  ])('reads the range %s', (date) => {
    expect(parseRow({ Date: date })).toMatchObject({ day: '2027-07-12', lastDay: '2027-07-16' });
  });

  test('asks for the order when no date in the file shows it', () => {
    expect(previewRow({ Date: '3/9/2027' }).questions).toMatchObject([
      { id: 'dateOrder', answer: 'monthFirst' },
    ]);
  });

  test('reads day first when another date shows that order', () => {
    const days = getEventFields(previewSchedule(['Date', '9/3/2027', '13/3/2027'])).map(
      ({ day }) => day,
    );
    expect(days).toEqual(['2027-03-09', '2027-03-13']);
  });

  test('reports a line without a date', () => {
    const { problems } = previewSchedule([
      'Date,Time,Opponent',
      '3/13/27,9am,Otters',
      ',11am,Comets',
    ]);
    expect(problems).toEqual([{ line: 3, message: 'The date is missing.' }]);
  });

  test('gives a line the date above it when the user says so', () => {
    const preview = previewSchedule(['Date,Time', '3/13/27,9am', ',11am'], {
      answers: { fillDates: 'Yes' },
    });
    expect(getEventFields(preview)[1]).toMatchObject({ day: '2027-03-13', startTime: '11:00' });
  });

  test('reads a date at midnight as having no time', () => {
    expect(parseRow({ Date: '3/13/2027 0:00' }).allDay).toBe(true);
  });

  test('continues dates without a year into the next year', () => {
    const preview = previewSchedule(['Date', 'Nov 20', 'Jan 8'], { today: '2027-10-01' });
    expect(getEventFields(preview).map(({ day }) => day)).toEqual(['2027-11-20', '2028-01-08']);
  });
});

describe('times', () => {
  test.each([
    ['6pm', '18:00'],
    ['6:30 p.m.', '18:30'],
    ['6.30P', '18:30'],
    ['18:30:00', '18:30'],
    ['1830', '18:30'],
    ['Noon', '12:00'],
    ['12:15 AM', '00:15'],
    ['08:00', '08:00'],
    ['4:30', '16:30'],
    ['6:00 PM CST', '18:00'],
    ['6:00–7:15 PM', '18:00'],
    ['11-1pm', '11:00'],
  ])('reads %s as %s', (time, expected) => {
    expect(parseRow({ Date: '3/13/27', Time: time }).startTime).toBe(expected);
  });

  test.each(['90', '1:30', '1.5', '90 min', '1h 30m', '1.5 hours'])(
    'reads the length %s',
    (length) => {
      expect(parseRow({ Date: '3/13/27', Time: '9am', Duration: length }).endTime).toBe('10:30');
    },
  );

  test.each(['30', '30 min early', '0:30', '8:30', '8:30 AM'])(
    'reads the arrival %s',
    (arrival) => {
      expect(parseRow({ Date: '3/13/27', Time: '9am', Arrival: arrival }).arriveMinutesEarly).toBe(
        30,
      );
    },
  );

  test('uses the answer to AM or PM', () => {
    const fields = parseRow(
      { Date: '3/13/27', Time: '7:00', End: '8:00' },
      { answers: { 'hour-7': 'PM' } },
    );
    expect(fields).toMatchObject({ startTime: '19:00', endTime: '20:00' });
  });

  test.each([
    { Date: '2027-04-17T00:00:00.000Z', Time: '9pm' },
    { Date: '2027-04-17 00:00:00', Time: '1899-12-30 21:00:00' },
    { Date: '2027-04-17 21:00:00 -0500' },
    { Date: '2027-04-18 02:00:00+00' },
    { Date: '46494.875' },
    { Date: '46494', Time: '0.875' },
    { Date: '4/17/27', Time: '9:00', 'AM/PM': 'PM' },
  ])('reads the start in %j', (cells) => {
    expect(parseRow(cells)).toMatchObject({
      day: '2027-04-17',
      startTime: '21:00',
      endTime: '22:00',
    });
  });

  test.each([
    [['5:30', '13:00'], { id: 'hour-5', answer: null }],
    [['05:30', '13:00'], { id: 'hour-5', answer: 'AM' }],
    [['05:30'], { id: 'hour-5', answer: 'PM' }],
    [['07:00'], { id: 'hour-7', answer: 'AM' }],
  ])('asks for AM or PM among the times %j', (times, expected) => {
    const lines = ['Date,Time,Length', ...times.map((time) => `3/13/27,${time},60`)];
    expect(previewSchedule(lines).questions).toMatchObject([expected]);
  });

  test('asks for the length when there is no end', () => {
    expect(previewRow({ Date: '3/13/27', Time: '9am' }).questions).toMatchObject([
      { id: 'duration' },
    ]);
  });

  test('ends on the next day when the length passes midnight', () => {
    expect(parseRow({ Date: '3/20/27', Time: '11pm', Duration: '90' })).toMatchObject({
      lastDay: '2027-03-21',
      endTime: '00:30',
    });
  });

  test('reads TBD as an event without a time', () => {
    expect(parseRow({ Date: '3/13/27', Time: 'TBD' }).allDay).toBe(true);
  });
});

test.each([
  [{ Date: '3/13/27', Time: '9am', End: '10pm' }, 'Check AM and PM on line 2.'],
  [{ Date: '3/13/27', Time: '12:30 AM' }, 'Check AM and PM on line 2.'],
  [{ Date: '3/16/27 - 3/23/27', Time: '6pm' }, 'Check the last day on line 2.'],
  [{ Date: '3/13/26' }, 'Check the year on line 2.'],
  [{ Date: '3/13/72' }, 'Check the year on line 2.'],
])('flags the unlikely value in %j', (cells, expected) => {
  expect(previewRow(cells).assumptions).toContain(expected);
});

test.each([
  [{ Date: '3/14/27', Time: '2:30 AM' }, 'the clocks go forward'],
  [{ Date: 'Mon, Mar 9, 2027' }, 'Mar 9, 2027 is a Tuesday'],
  [{ Date: '14/14/2027' }, 'there is no month 14'],
  [{ Date: '3/13/27', Time: '7:00' }, '“7:00” could be AM or PM'],
  [{ Date: '3/13/27', Time: '25:00' }, '“25:00” isn’t a time'],
  [{ Date: '3/13/27', Time: '3pm', End: '2pm' }, 'isn’t after the start'],
  [{ Date: '3/13/27', Time: '3pm EST' }, 'team’s zone, Central'],
  [{ Date: '3/13/27', Time: '3pm', Duration: '#REF!' }, 'isn’t a length'],
  [{ Date: '3/13/27', Opponent: 'x'.repeat(81) }, 'Opponent: Keep this to 80 characters'],
])('reports %j', (cells, expected) => {
  expect(previewRow(cells).problems).toEqual([
    { line: 2, message: expect.stringContaining(expected) },
  ]);
});
