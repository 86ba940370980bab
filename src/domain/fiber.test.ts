import { getLabelCarbsPer100G } from './fiber';

it.each([
  { fiberPer100G: 7.9, subtractsFiber: true, expected: 12.2 },
  { fiberPer100G: 7.9, subtractsFiber: false, expected: 20.1 },
  { fiberPer100G: null, subtractsFiber: true, expected: 20.1 },
  { fiberPer100G: 25, subtractsFiber: true, expected: 20.1 },
])(
  'gives $expected for fiber $fiberPer100G when subtractsFiber is $subtractsFiber',
  ({ fiberPer100G, subtractsFiber, expected }) => {
    expect(getLabelCarbsPer100G({ carbsPer100G: 20.1, fiberPer100G }, subtractsFiber)).toBe(
      expected,
    );
  },
);
