import fc from 'fast-check';
import { describeDueDate } from '../../../src/domain/dateLabels';
import {
  addCalendarDays,
  countCalendarDays,
  getDueAt,
  isCalendarDate,
  toCalendarDate,
} from '../../../src/domain/dueDates';
import { shiftDate } from '../model/reminderModel';

// Santiago changes its clocks at midnight, Nuuk at 23:00 and Lord Howe by 30 minutes.
test.each([
  'America/New_York',
  'America/Santiago',
  'America/Nuuk',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])(
  'dates are counted in calendar days and end at local midnight in %s',
  timeZone => {
    setTimeZone(timeZone);
    for (let dayCount = 0; dayCount <= 365; dayCount += 1) {
      const date = shiftDate('2027-03-01', dayCount);
      const dueTime = getDueAt(date).getTime();
      expect([
        addCalendarDays('2027-03-01', dayCount),
        countCalendarDays('2027-03-01', date),
        toCalendarDate(dueTime),
        toCalendarDate(dueTime + 1),
      ]).toEqual([date, dayCount, date, shiftDate(date, 1)]);
    }
  },
);

test('only a real date in YYYY-MM-DD form is a calendar date', () => {
  fc.assert(
    fc.property(fc.nat(40000), dayCount =>
      isCalendarDate(shiftDate('2000-01-01', dayCount)),
    ),
    { seed: 1 },
  );
  const invalidDates = [
    '2027-02-29',
    '2027-13-01',
    '2027-1-7',
    '07/01/2027',
    '',
    null,
  ];
  expect(invalidDates.filter(isCalendarDate)).toEqual([]);
});

test.each([
  ['2027-09-11', 'Due tomorrow'],
  ['2027-09-12', 'Due today'],
  ['2027-09-13', '1 day overdue'],
  ['2027-09-15', '3 days overdue'],
])('on %s, a loan due on 12 September reads "%s"', (today, expectedLabel) => {
  expect(describeDueDate('2027-09-12', today)).toBe(expectedLabel);
});
