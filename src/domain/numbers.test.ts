import fc from 'fast-check';

import { formatDecimalInput, parseDecimal } from './numbers';

describe('parseDecimal', () => {
  it.each([
    ['7,5', 7.5],
    ['7.5', 7.5],
    [' 150 ', 150],
    ['.5', 0.5],
    ['0', 0],
    ['0,125', 0.125],
  ])('parses %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each([
    '',
    ' ',
    '1,000',
    '1.000',
    '1,000.5',
    '1 000',
    '12g',
    '7.',
    '-5',
    '1e3',
    '0x10',
    '1/2',
    'Infinity',
  ])('rejects %j', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });

  it('parses every value that formatDecimalInput writes', () => {
    const property = fc.property(fc.integer({ min: 0, max: 500_000 }), (hundredths) => {
      expect(parseDecimal(formatDecimalInput(hundredths / 100))).toBe(hundredths / 100);
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('rejects a number with a letter anywhere in it', () => {
    const property = fc.property(fc.stringMatching(/^\d*[a-z]\d*$/), (text) => {
      expect(parseDecimal(text)).toBeNull();
    });

    fc.assert(property, { seed: 1 });
  });
});
