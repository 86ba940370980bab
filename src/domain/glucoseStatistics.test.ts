import { addDays } from 'date-fns/addDays';

import { buildReadingAt, buildSensorReadings } from '../../tests/support/glucose';
import { formatPercent, getGlucoseStatistics } from './glucoseStatistics';

const START = '2027-01-08T00:00';

function getStatistics(samples, { dayCount = 1, now = '2027-03-01T00:00' } = {}) {
  const range = { start: new Date(START), end: addDays(START, dayCount) };
  return getGlucoseStatistics(samples, { range, unit: 'mg/dL', now: new Date(now) });
}

function buildConstantTrace(hourCount) {
  return buildSensorReadings(START, Array(hourCount * 4).fill(154), 15);
}

describe('getGlucoseStatistics', () => {
  it('returns null without samples', () => {
    expect(getStatistics([])).toBeNull();
  });

  it('counts each sparse reading once', () => {
    const samples = [
      buildReadingAt('07:00', 60),
      buildReadingAt('07:15', 100),
      buildReadingAt('12:00', 140),
      buildReadingAt('22:00', 300),
    ];

    expect(getStatistics(samples)).toMatchObject({
      basis: 'readings',
      sampleCount: 4,
      meanMgDl: 150,
      bandPercents: { veryLow: 0, low: 25, inRange: 50, high: 0, veryHigh: 25 },
      sensorCoveragePercent: 0,
    });
  });

  it('treats occasional sensor scans as sparse readings', () => {
    expect(getStatistics(buildSensorReadings(START, [90, 120, 150], 240)).basis).toBe('readings');
  });

  it('weights an hour of 5-minute samples like an hour of 15-minute samples', () => {
    const samples = [
      ...buildSensorReadings(START, Array(12).fill(100), 5),
      ...buildSensorReadings('2027-01-08T01:00', Array(4).fill(200), 15),
    ];

    expect(getStatistics(samples)).toMatchObject({
      basis: 'time',
      meanMgDl: 150,
      bandPercents: { inRange: 50, high: 50 },
    });
  });

  it('leaves meter readings out of time in range', () => {
    const statistics = getStatistics([...buildConstantTrace(6), buildReadingAt('12:00', 300)]);

    expect(statistics).toMatchObject({ sampleCount: 24, bandPercents: { inRange: 100 } });
  });

  it('does not count a gap as covered', () => {
    const samples = [
      ...buildConstantTrace(5),
      ...buildSensorReadings('2027-01-08T20:00', Array(12).fill(100)),
    ];

    expect(getStatistics(samples).sensorCoveragePercent).toBe(25);
  });

  it('counts the time that two sensors both cover once', () => {
    const samples = buildConstantTrace(6).flatMap((sample) => [
      sample,
      { ...sample, valueMgDl: 160 },
    ]);

    expect(getStatistics(samples)).toMatchObject({ basis: 'time', sensorCoveragePercent: 25 });
  });

  it('measures coverage up to the current time', () => {
    const statistics = getStatistics(buildConstantTrace(6), { now: '2027-01-08T12:00' });

    expect(statistics.sensorCoveragePercent).toBe(50);
  });

  it('uses the sample standard deviation for the coefficient of variation', () => {
    expect(getStatistics(buildSensorReadings(START, [80, 100, 120])).cvPercent).toBeCloseTo(20);
  });

  it('has no coefficient of variation for one sample', () => {
    expect(getStatistics([buildReadingAt('12:00', 100)]).cvPercent).toBeNull();
  });

  it('gives a GMI of 7.0 for a mean of 154 over 14 days with 70% coverage', () => {
    expect(getStatistics(buildConstantTrace(236), { dayCount: 14 }).gmiPercent).toBeCloseTo(7, 1);
  });

  it.each([
    [13, 312],
    [14, 235],
  ])('withholds the GMI for %d days with %d hours of data', (dayCount, hourCount) => {
    expect(getStatistics(buildConstantTrace(hourCount), { dayCount }).gmiPercent).toBeNull();
  });
});

describe('formatPercent', () => {
  it.each([
    [0, '0%'],
    [0.3, '<1%'],
    [95.6, '96%'],
    [99.7, '>99%'],
    [100, '100%'],
  ])('formats %d as %s', (percent, expected) => {
    expect(formatPercent(percent)).toBe(expected);
  });
});
