import { convertToMgDl } from './glucose';
import { getGlucoseBand } from './glucoseBands';

describe('getGlucoseBand', () => {
  it.each([
    [53, 'mg/dL', 'veryLow'],
    [54, 'mg/dL', 'low'],
    [69, 'mg/dL', 'low'],
    [69.5, 'mg/dL', 'inRange'],
    [180.4, 'mg/dL', 'inRange'],
    [181, 'mg/dL', 'high'],
    [250, 'mg/dL', 'high'],
    [251, 'mg/dL', 'veryHigh'],
    [2.9, 'mmol/L', 'veryLow'],
    [3, 'mmol/L', 'low'],
    [3.8, 'mmol/L', 'low'],
    [3.9, 'mmol/L', 'inRange'],
    [10, 'mmol/L', 'inRange'],
    [10.1, 'mmol/L', 'high'],
    [13.9, 'mmol/L', 'high'],
    [14, 'mmol/L', 'veryHigh'],
  ])('assigns %d %s to %s', (value, unit, expected) => {
    const sample = { valueMgDl: convertToMgDl(value, unit), sensorLimitFlag: null };

    expect(getGlucoseBand(sample, unit)).toBe(expected);
  });

  it.each([
    ['low', 70, 'low'],
    ['high', 250, 'veryHigh'],
  ])('assigns flag %s at a limit of %d mg/dL to %s', (sensorLimitFlag, valueMgDl, expected) => {
    expect(getGlucoseBand({ valueMgDl, sensorLimitFlag }, 'mmol/L')).toBe(expected);
  });
});
