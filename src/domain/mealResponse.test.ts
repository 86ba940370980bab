import { buildReadingAt, buildSensorReadings } from '../../tests/support/glucose';
import { formatGlucoseChange, getMealResponse } from './mealResponse';

const eatenAt = new Date('2027-01-08T12:00').toISOString();

function getResponse(valuesByTime) {
  const samples = Object.entries(valuesByTime).map(([time, value]) => buildReadingAt(time, value));
  return getMealResponse(eatenAt, samples);
}

describe('getMealResponse', () => {
  it('includes both ends of the window', () => {
    const response = getResponse({ '10:59:59': 91, '11:00': 92, '15:00': 93, '15:00:01': 94 });

    expect(response.samples.map((sample) => sample.valueMgDl)).toEqual([92, 93]);
  });

  it('takes the last reading up to the meal as the pre-meal value', () => {
    expect(getResponse({ '11:30': 90, '12:00': 95, '12:01': 99 }).before.valueMgDl).toBe(95);
  });

  it('has no pre-meal value without a reading in the hour before', () => {
    expect(getResponse({ '10:55': 90, '12:05': 99 }).before).toBeNull();
  });

  it('takes the peak from after the meal', () => {
    expect(getResponse({ '11:30': 250, '13:00': 180, '14:00': 150 }).peak.valueMgDl).toBe(180);
  });

  it('ranks HIGH above a measured value at the sensor limit', () => {
    const high = buildReadingAt('13:05', 400, { sensorLimitFlag: 'high' });

    expect(getMealResponse(eatenAt, [buildReadingAt('13:00', 400), high]).peak).toBe(high);
  });

  it.each([
    [{ '13:45': 150 }, 150],
    [{ '13:50': 150, '14:05': 140 }, 140],
    [{ '13:44': 150, '14:16': 140 }, undefined],
  ])('selects from %j the 2 h value %s', (valuesByTime, expected) => {
    expect(getResponse(valuesByTime).afterTwoHours?.valueMgDl).toBe(expected);
  });

  it.each([
    [45, true],
    [46, false],
  ])(
    'with sensor samples every %d minutes sets isContinuous to %s',
    (intervalMinutes, expected) => {
      const samples = buildSensorReadings(eatenAt, [100, 150, 140, 120, 110], intervalMinutes);

      expect(getMealResponse(eatenAt, samples).isContinuous).toBe(expected);
    },
  );

  it('is not continuous when the sensor stops early', () => {
    const samples = buildSensorReadings(eatenAt, [100, 110, 120]);

    expect(getMealResponse(eatenAt, samples).isContinuous).toBe(false);
  });
});

describe('formatGlucoseChange', () => {
  it.each([
    [104, 188, 'mg/dL', '+84'],
    [104, 92, 'mg/dL', '−12'],
    [104, 104, 'mg/dL', '±0'],
    [100, 181, 'mmol/L', '+4.4'],
  ])('formats %d to %d in %s as %s', (beforeMgDl, valueMgDl, unit, expected) => {
    const before = buildReadingAt('12:00', beforeMgDl);

    expect(formatGlucoseChange(buildReadingAt('13:00', valueMgDl), before, unit)).toBe(expected);
  });

  it('gives no change from LOW', () => {
    const before = buildReadingAt('12:00', 40, { sensorLimitFlag: 'low' });

    expect(formatGlucoseChange(buildReadingAt('13:00', 110), before, 'mg/dL')).toBeNull();
  });
});
