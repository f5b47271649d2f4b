import {
  readScheduleDraft,
  scheduleDraftOf,
  withNewBreak,
} from './scheduleForm';

const draftOf = (shiftStart, shiftEnd, ...breaks) =>
  scheduleDraftOf({
    workDays: [5, 1],
    shiftStart,
    shiftEnd,
    breaks: breaks.map(([start, minutes]) => ({ start, minutes })),
  });
const read = (...shift) => readScheduleDraft(draftOf(...shift));

describe('rule 11', () => {
  test('needs a work day and both times', () => {
    expect(
      readScheduleDraft({ ...draftOf('', ''), workDays: [] }).problem,
    ).toEqual({
      workDays: { cause: 'noWorkDay' },
      shiftStart: { cause: 'noTime' },
      shiftEnd: { cause: 'noTime' },
      breaks: [],
    });
  });

  test('allows half a paid hour to 24 hours', () => {
    expect(read('09:00', '09:30').ok).toBe(true);
    expect(read('09:00', '09:00').ok).toBe(true);
    expect(read('09:00', '09:29').problem.shiftEnd).toEqual({
      cause: 'tooLittlePaid',
    });
    expect(read('09:00', '10:00', ['09:10', 31]).problem.shiftEnd).toEqual({
      cause: 'tooLittlePaid',
    });
  });

  test('lets a break cross midnight, touch another, and end with the shift', () => {
    expect(
      read('22:00', '06:00', ['23:45', '30 min'], ['00:15', 15], ['05:30', 30]),
    ).toEqual({
      ok: true,
      value: {
        workDays: [1, 5],
        shiftStart: '22:00',
        shiftEnd: '06:00',
        breaks: [
          { start: '23:45', minutes: 30 },
          { start: '00:15', minutes: 15 },
          { start: '05:30', minutes: 30 },
        ],
      },
    });
  });

  test.each([
    ['21:59', '30', 'breakOutside'],
    ['05:31', '30', 'breakOutside'],
    ['06:00', '1', 'breakOutside'],
    ['', '30', 'noTime'],
    ['02:00', '0', 'zero'],
    ['02:00', '', 'empty'],
    ['02:00', '7.5', 'noDecimals'],
  ])(
    'refuses a night’s break at "%s" of "%s" minutes as %s',
    (start, minutes, cause) => {
      expect(read('22:00', '06:00', [start, minutes]).problem).toEqual({
        breaks: [{ cause }],
      });
    },
  );

  test('marks only the breaks that overlap', () => {
    expect(
      read('22:00', '06:00', ['23:45', 30], ['03:00', 10], ['00:14', 5]).problem
        .breaks,
    ).toEqual([
      { cause: 'breakOverlaps' },
      undefined,
      { cause: 'breakOverlaps' },
    ]);
  });
});

test('a new break goes in the middle of the longest free stretch', () => {
  expect(withNewBreak(withNewBreak(draftOf('22:00', '06:00'))).breaks).toEqual([
    { key: 0, start: '02:00', minutes: '30' },
    { key: 1, start: '00:00', minutes: '30' },
  ]);
});
