import { getGlucoseEntryError, parseGlucoseEntry } from './glucoseEntry';

describe('parseGlucoseEntry', () => {
  it.each([
    ['20', 'mg/dL', 20],
    [' 600 ', 'mg/dL', 600],
    ['5.5', 'mmol/L', 99.09],
    ['11,8', 'mmol/L', 212.59],
    ['1.2', 'mmol/L', 21.62],
    ['33.3', 'mmol/L', 599.93],
  ])('parses "%s" %s as %d mg/dL', (text, unit, expected) => {
    expect(parseGlucoseEntry(text, unit).valueMgDl).toBeCloseTo(expected);
  });

  it.each([
    ['33', 'mg/dL', 'mmol/L'],
    ['34', 'mg/dL', undefined],
    ['25', 'mmol/L', undefined],
  ])('gives "%s" %s the alternative unit %s', (text, unit, expected) => {
    expect(parseGlucoseEntry(text, unit).alternative?.unit).toBe(expected);
  });
});

describe('getGlucoseEntryError', () => {
  it.each([
    ['120', 'mg/dL', undefined],
    ['', 'mg/dL', 'Enter 20 to 600 mg/dL'],
    ['12o', 'mg/dL', 'Enter 20 to 600 mg/dL'],
    ['601', 'mg/dL', 'Enter 20 to 600 mg/dL'],
    ['1.1', 'mmol/L', 'Enter 1.2 to 33.3 mmol/L'],
    ['5.5', 'mg/dL', '5.5 looks like mmol/L. Enter 20 to 600 mg/dL, or change the unit.'],
    ['120', 'mmol/L', '120 looks like mg/dL. Enter 1.2 to 33.3 mmol/L, or change the unit.'],
  ])('answers "%s" %s with %s', (text, unit, expected) => {
    expect(getGlucoseEntryError(text, unit)).toBe(expected);
  });
});
