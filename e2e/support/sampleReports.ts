import { buildMeal } from '@/domain/mealDefaults';
import { LOW_TREATMENT_FIELDS } from '@/domain/mealType';
import { getPeriodRange } from '@/features/period/period';
import { buildReport } from '@/features/report/report';

import { buildSampleMeals } from '../../dev/sample/sampleMeals';
import { buildSampleReadings } from '../../dev/sample/sampleReadings';

const now = new Date('2027-01-08T17:25');
const userId = 'sample';

const MEAL_VARIATIONS = [
  () => ({ confidence: 'low', unrecognizedPhrases: ['a bit of kulfi'], overrideCarbsG: null }),
  () => ({
    customTitle: '<b>Birthday</b> tea',
    notes: 'Ate out, guessed the sauce.\nWalked home.',
  }),
  (meal) => ({ items: meal.items.map((item) => ({ ...item, isPortionAssumed: true })) }),
  () => ({ items: [], overrideCarbsG: 30, mealType: 'other' }),
  (meal) => ({
    items: [{ ...meal.items[0], name: 'Oat drink', portionUnit: 'ml', source: 'product' }],
  }),
  (meal) => ({
    items: meal.items.map((item) => ({ ...item, name: 'W'.repeat(80) })),
    notes: 'A very long note. '.repeat(27),
  }),
];

/** Gives every third meal one of the cases that a report marks, and adds low treatments. */
export function varyMeals(meals) {
  return meals.flatMap((meal, index) => {
    const variedMeal = { ...meal, ...MEAL_VARIATIONS[(index / 3) % 12]?.(meal) };
    if (index % 17 !== 2) return variedMeal;
    const treatedAt = new Date(Date.parse(meal.eatenAt) - 20 * 60_000);
    const fields = { userId, inputMethod: 'manual', overrideCarbsG: 15, ...LOW_TREATMENT_FIELDS };
    return [buildMeal(`treatment-${index}`, treatedAt, fields), variedMeal];
  });
}

/** Widens the swings until the sensor reaches its limits, and adds gaps and meter readings. */
export function varyReadings(readings) {
  return readings
    .filter((_reading, index) => index % 700 < 660)
    .map((reading, index) => {
      const trueValueMgDl = Math.round(135 * (reading.valueMgDl / 125) ** 1.9);
      return {
        ...reading,
        valueMgDl: Math.min(400, Math.max(40, trueValueMgDl)),
        sensorLimitFlag: (trueValueMgDl < 40 && 'low') || (trueValueMgDl > 400 && 'high') || null,
        deviceKind: index % 400 === 90 ? 'meter' : 'sensor',
      };
    });
}

export function selectMeterReadings(readings) {
  return readings
    .filter((_reading, index) => index % 83 === 80)
    .map((reading) => ({ ...reading, deviceKind: 'meter' }));
}

/** Builds a report of the sample diary, after the given changes to its meals and readings. */
export function buildSampleReport({
  unit,
  dayCount,
  transformMeals = (meals) => meals,
  transformReadings = (readings) => readings,
}) {
  const meals = buildSampleMeals(userId, { now, dayCount });
  const readings = buildSampleReadings(userId, meals, { now, dayCount });
  const range = getPeriodRange({ kind: 'preset', dayCount }, now);
  return buildReport(transformMeals(meals), transformReadings(readings), { range, unit, now });
}
