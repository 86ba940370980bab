import { getDayRange } from '@/domain/dates';
import { loadReport } from '@/features/report/report';

import { buildTestMeal, buildTestReading, NOW } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import { openTestDiary } from '../support/openTestDiary';

async function loadThursdayReport(content) {
  const { database } = await openTestDiary(createTestServices(), content);
  const range = getDayRange(new Date('2027-01-07T12:00'));
  return loadReport(database, { range, unit: 'mg/dL', now: new Date(NOW) });
}

describe('loadReport', () => {
  it('has the meals of the local days in the range, oldest first', async () => {
    const meals = ['06T23:59', '07T00:00', '07T23:59', '08T00:00'].map((dayAndTime) =>
      buildTestMeal({ eatenAt: `2027-01-${dayAndTime}` }),
    );

    const { carbs } = await loadThursdayReport({ meals });

    expect(carbs.meals).toEqual([meals[1], meals[2]]);
  });

  it('leaves out drafts', async () => {
    const meals = [buildTestMeal({ eatenAt: '2027-01-07T19:00', status: 'draft' })];

    const { carbs } = await loadThursdayReport({ meals });

    expect(carbs.meals).toEqual([]);
  });

  it('keeps a reading after the range for meal responses, but out of the statistics', async () => {
    const readings = [
      buildTestReading({ takenAt: '2027-01-07T23:00', valueMgDl: 100 }),
      buildTestReading({ takenAt: '2027-01-08T01:00', valueMgDl: 200 }),
    ];

    const { glucose } = await loadThursdayReport({ readings });

    expect(glucose.paddedSamples).toHaveLength(2);
    expect(glucose.statistics.meanMgDl).toBe(100);
  });
});
