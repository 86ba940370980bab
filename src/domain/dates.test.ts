import { formatRelativeDay, getDayRange } from './dates';

it.each([
  ['2027-01-08T00:30', '2027-01-07T23:00:00Z', '2027-01-08T23:00:00Z'],
  ['2027-03-28T12:00', '2027-03-27T23:00:00Z', '2027-03-28T22:00:00Z'],
  ['2027-10-31T12:00', '2027-10-30T22:00:00Z', '2027-10-31T23:00:00Z'],
])('gives the Berlin day of %s as %s to %s', (localTime, start, end) => {
  expect(getDayRange(new Date(localTime))).toEqual({ start: new Date(start), end: new Date(end) });
});

it.each([
  ['2027-01-08T00:00', 'Today'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-02T12:00', '2 Jan'],
  ['2026-12-30T12:00', '30 Dec 2026'],
])('names the day of %s as %j', (localTime, expected) => {
  expect(formatRelativeDay(new Date(localTime), new Date('2027-01-08T00:05'))).toBe(expected);
});
