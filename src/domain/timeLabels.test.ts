import { formatAge, formatDayHeading } from './timeLabels';

const now = new Date('2027-01-08T17:25');

describe('formatAge', () => {
  it.each([
    ['2027-01-08T17:25:30', 'just now'],
    ['2027-01-08T17:20', '5 min ago'],
    ['2027-01-08T15:26', '1 h 59 min ago'],
    ['2027-01-08T15:25', '2 h ago'],
    ['2027-01-07T17:25', '1 day ago'],
    ['2026-12-29T09:00', '10 days ago'],
  ])('formats %s as "%s"', (time, expected) => {
    expect(formatAge(time, now)).toBe(expected);
  });
});

describe('formatDayHeading', () => {
  it('includes the year of a day in another year', () => {
    expect(formatDayHeading(new Date('2026-12-31T00:00'), now)).toMatch(/31 December 2026$/);
  });
});
