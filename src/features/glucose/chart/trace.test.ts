import fc from 'fast-check';

import { buildTrace } from './trace';

/** Maps minutes to x and mg/dL to y. */
const scale = { getX: (time) => Date.parse(time) / 60_000, getY: (valueMgDl) => valueMgDl };

function buildSample(minute, valueMgDl, deviceKind = 'sensor') {
  const takenAt = new Date(minute * 60_000).toISOString();
  return { takenAt, valueMgDl, deviceKind, sensorLimitFlag: null };
}

describe('buildTrace', () => {
  it('draws no line across a gap of more than 45 minutes', () => {
    const samples = [0, 45, 91, 96].map((minute) => buildSample(minute, 100));

    expect(buildTrace(samples, scale).path).toBe('M0,100L45,100M91,100L96,100');
  });

  it('draws meter readings and an isolated sensor sample as dots', () => {
    const samples = [buildSample(0, 90), buildSample(5, 95, 'meter'), buildSample(10, 99, 'meter')];

    expect(buildTrace(samples, scale)).toEqual({ path: '', dotSamples: samples });
  });

  it('keeps the control points of each curve between the values at its ends', () => {
    const valueLists = fc.array(fc.integer({ min: 40, max: 400 }), { minLength: 3 });

    fc.assert(
      fc.property(valueLists, (values) => {
        const { path } = buildTrace(
          values.map((value, index) => buildSample(index * 5, value)),
          scale,
        );
        const curves = path.split('C').slice(1);
        expect(curves).toHaveLength(values.length - 1);
        for (const [index, curve] of curves.entries()) {
          const [, firstY, , secondY] = curve.split(',').map(Number);
          const endValues = values.slice(index, index + 2);
          expect(Math.min(firstY, secondY)).toBeGreaterThanOrEqual(Math.min(...endValues));
          expect(Math.max(firstY, secondY)).toBeLessThanOrEqual(Math.max(...endValues));
        }
      }),
      { seed: 1 },
    );
  });
});
