import { subDays } from 'date-fns/subDays';

import { buildCarbBars, describeBar, describeBars } from './carbBars';

const now = new Date('2027-01-08T17:25');

/** The last of `totalsG` is today's. */
function buildBars(totalsG) {
  const days = totalsG.map((totalCarbsG, index) => ({
    day: subDays('2027-01-08T00:00', totalsG.length - 1 - index),
    totalCarbsG,
  }));
  return buildCarbBars(days, now);
}

describe('buildCarbBars', () => {
  it.each([
    [90, 90],
    [93, 14],
    [1095, 79],
  ])('shows %d days as %d bars', (dayCount, expected) => {
    expect(buildBars(Array(dayCount).fill(100))).toHaveLength(expected);
  });

  it('averages the full days of a weekly bar', () => {
    const bars = buildBars([...Array(95).fill(null), 100, 200, 10]);

    expect(describeBar(bars.at(-1), now)).toBe('From 2 Jan: 150 g a day');
  });
});

describe('describeBars', () => {
  it('gives the extremes of the full days of a long period', () => {
    const bars = buildBars([...Array(10).fill(null), 200, 100, 150, 10]);

    expect(describeBars(bars, now)).toBe(
      'Daily carbs chart. 14 bars, 10 not logged. Lowest, 6 Jan: 100 g. Highest, 5 Jan: 200 g.',
    );
  });
});
