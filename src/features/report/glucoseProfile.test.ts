import { buildReadingAt, buildSensorReadings } from '../../../tests/support/glucose';
import { getGlucoseProfile } from './glucoseProfile';

/** Five days with one reading in each half hour. */
function buildReadings(getValueMgDl) {
  const valuesMgDl = Array.from({ length: 5 * 48 }, (_value, index) =>
    getValueMgDl({ dayIndex: Math.floor(index / 48), binIndex: index % 48 }),
  );
  return buildSensorReadings('2027-01-02T00:10', valuesMgDl, 30);
}

describe('getGlucoseProfile', () => {
  it('interpolates the percentiles of the hour around each point', () => {
    const readings = buildReadings(
      ({ dayIndex, binIndex }) => 100 + 20 * dayIndex + 10 * (binIndex % 2),
    );

    expect(getGlucoseProfile(readings)[24]).toEqual({
      minuteOfDay: 720,
      p5: expect.closeTo(104.5),
      p25: 122.5,
      p50: 145,
      p75: 167.5,
      p95: expect.closeTo(185.5),
    });
  });

  it('wraps around local midnight', () => {
    const profile = getGlucoseProfile(
      buildReadings(({ binIndex }) => (binIndex === 47 ? 200 : 100)),
    );

    expect(profile.at(0)).toMatchObject({ minuteOfDay: 0, p50: 150 });
    expect(profile.at(-1)).toMatchObject({ minuteOfDay: 1440, p50: 150 });
  });

  it('ignores meter readings', () => {
    const readings = [...buildReadings(() => 100), buildReadingAt('12:00', 400)];

    expect(getGlucoseProfile(readings)[24].p95).toBe(100);
  });

  it('returns null when one half hour has data from only 4 days', () => {
    expect(getGlucoseProfile(buildReadings(() => 100).slice(1))).toBeNull();
  });
});
