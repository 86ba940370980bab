import { getRegionDefaults } from './region';

it.each([
  ['US', 'mg/dL', false],
  ['CA', 'mmol/L', false],
  ['GB', 'mmol/L', true],
  ['FR', 'mg/dL', true],
  ['AU', 'mmol/L', true],
  [null, 'mg/dL', false],
])(
  'suggests for %s the unit %s and subtractsFiber %s',
  (regionCode, glucoseUnit, subtractsFiber) => {
    expect(getRegionDefaults(regionCode)).toEqual({ glucoseUnit, subtractsFiber });
  },
);
