import { getDailyAverage, listDailyCarbs } from './dailyCarbs';

function listDays(start, end, carbsByTime) {
  const meals = Object.entries(carbsByTime).map(([time, carbsG]) => ({
    eatenAt: new Date(time).toISOString(),
    carbsG,
  }));
  const range = { start: new Date(`${start}T00:00`), end: new Date(`${end}T00:00`) };
  return listDailyCarbs(meals, range, (meal) => meal.carbsG);
}

describe('listDailyCarbs', () => {
  it('tells an unlogged day from a day with 0 g', () => {
    const days = listDays('2027-01-05', '2027-01-07', { '2027-01-06T12:00': 0 });

    expect(days.map((day) => day.totalCarbsG)).toEqual([null, 0]);
  });

  it('groups by local day across a change of daylight saving', () => {
    const days = listDays('2026-10-24', '2026-10-27', {
      '2026-10-24T23:59': 1,
      '2026-10-25T00:00': 0.1,
      '2026-10-25T23:59': 0.2,
      '2026-10-26T00:00': 8,
    });

    expect(days.map((day) => day.totalCarbsG)).toEqual([1, 0.3, 8]);
  });
});

describe('getDailyAverage', () => {
  const now = new Date('2027-01-08T17:25');

  it('leaves out unlogged days and the current day', () => {
    const days = listDays('2027-01-02', '2027-01-09', {
      '2027-01-03T12:00': 100,
      '2027-01-07T12:00': 205,
      '2027-01-08T12:00': 20,
    });

    expect(getDailyAverage(days, now)).toEqual({ averageCarbsG: 152.5, dayCount: 2 });
  });

  it('has no average without a full day', () => {
    const days = listDays('2027-01-02', '2027-01-09', { '2027-01-08T12:00': 20 });

    expect(getDailyAverage(days, now)).toEqual({ averageCarbsG: null, dayCount: 0 });
  });
});
