import fc from 'fast-check';

import {
  convertToDisplayValue,
  convertToMgDl,
  formatGlucoseValue,
  formatReadingValue,
} from './glucose';

const options = { seed: 18016 };
const storedValues = fc.double({ min: 20, max: 600, noNaN: true });

describe('unit conversion', () => {
  it.each([
    [70, '3.9'],
    [99, '5.5'],
    [180, '10.0'],
    [600, '33.3'],
  ])('formats %d mg/dL as %s mmol/L', (valueMgDl, expected) => {
    expect(formatGlucoseValue(valueMgDl, 'mmol/L')).toBe(expected);
  });

  it('displays every typed mmol/L value unchanged', () => {
    const typedValues = fc.integer({ min: 12, max: 333 }).map((tenths) => tenths / 10);

    fc.assert(
      fc.property(typedValues, (value) => {
        expect(convertToDisplayValue(convertToMgDl(value, 'mmol/L'), 'mmol/L')).toBe(value);
      }),
      options,
    );
  });

  it('displays a stored value within half of the last digit', () => {
    fc.assert(
      fc.property(storedValues, (valueMgDl) => {
        const error = convertToDisplayValue(valueMgDl, 'mmol/L') - valueMgDl / 18.016;
        expect(Math.abs(error)).toBeLessThan(0.05001);
      }),
      options,
    );
  });

  it('preserves the order of values in both units', () => {
    const units = fc.constantFrom('mg/dL', 'mmol/L');

    fc.assert(
      fc.property(storedValues, storedValues, units, (first, second, unit) => {
        expect(convertToDisplayValue(Math.min(first, second), unit)).toBeLessThanOrEqual(
          convertToDisplayValue(Math.max(first, second), unit),
        );
      }),
      options,
    );
  });
});

describe('formatReadingValue', () => {
  it.each([
    [40, 'low', 'LOW'],
    [400, 'high', 'HIGH'],
    [40, null, '40'],
  ])('formats %d mg/dL with flag %s as %s', (valueMgDl, sensorLimitFlag, expected) => {
    expect(formatReadingValue({ valueMgDl, sensorLimitFlag }, 'mg/dL')).toBe(expected);
  });
});
