import { formatPeriodRange, getPeriodRange, parsePeriod, serializePeriod } from './period';

const now = new Date('2027-01-08T17:25');

describe('getPeriodRange', () => {
  it('covers whole local days up to today for a preset', () => {
    expect(getPeriodRange({ kind: 'preset', dayCount: 7 }, now)).toEqual({
      start: new Date('2027-01-02T00:00'),
      end: new Date('2027-01-09T00:00'),
    });
  });
});

describe('parsePeriod', () => {
  it.each([
    [{ days: '14' }, '26 Dec 2026 to 8 Jan 2027'],
    [{ from: '2027-01-03', to: '2027-01-05' }, '3 Jan to 5 Jan 2027'],
    [{ from: '2027-01-03', to: '2027-01-03' }, '3 Jan 2027'],
    [{ from: '1900-01-01', to: '2100-01-01' }, '8 Jan 2017 to 8 Jan 2027'],
    [{ from: '2027-01-05', to: '2027-01-03' }, '2 Jan to 8 Jan 2027'],
    [{ days: 'many' }, '2 Jan to 8 Jan 2027'],
    [{}, '2 Jan to 8 Jan 2027'],
  ])('reads %j as %s', (params, expected) => {
    expect(formatPeriodRange(getPeriodRange(parsePeriod(params), now))).toBe(expected);
  });

  it.each([{ days: '90' }, { from: '2026-07-01', to: '2027-01-05' }])(
    'is the inverse of serializePeriod for %j',
    (params) => {
      expect(serializePeriod(parsePeriod(params))).toEqual(params);
    },
  );
});
