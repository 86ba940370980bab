import { countSkippedRows } from '@/features/glucose-import/reader/skippedRows';

import { loadSample, readText } from '../support/glucoseImportReader';

const expectationsByFile = JSON.parse(loadSample('expected.json'));

function matchReading({ time, value_mg_dl }) {
  const hasOffset = /[-+]\d\d:\d\d$/.test(time);
  return expect.objectContaining({
    takenAt: new Date(hasOffset ? time : `${time}Z`).toISOString(),
    valueMgDl: expect.closeTo(value_mg_dl, 6),
  });
}

describe.each(Object.entries(expectationsByFile))('%s', (fileName, expected) => {
  const choices = { dateOrder: expected.date_order_ambiguous ? 'day-first' : undefined };
  let result;
  let numericSamples;

  beforeAll(async () => {
    result = await readText(loadSample(fileName), choices);
    numericSamples = result.samples.filter((sample) => sample.sensorLimitFlag === null);
  });

  it('gives the expected readings', () => {
    expect(result.units).toEqual([expected.unit]);
    expect(numericSamples).toHaveLength(expected.reading_count);
    expect(result.samples).toHaveLength(expected.reading_count + expected.low_high_row_count);
    expect(numericSamples[0]).toEqual(matchReading(expected.first_reading));
    expect(numericSamples.at(-1)).toEqual(matchReading(expected.last_reading));
  });

  it('accounts for every data row', () => {
    const { notGlucose, duplicate, outOfRange } = result.skippedRows;

    expect(notGlucose?.count ?? 0).toBe(expected.non_glucose_row_count);
    expect(duplicate?.count ?? 0).toBe(expected.duplicate_row_count);
    expect(outOfRange?.count ?? 0).toBe(expected.out_of_range_row_count);
    expect(result.samples.length + countSkippedRows(result.skippedRows)).toBe(
      expected.data_row_count,
    );
  });

  it('tells meter readings from sensor readings', () => {
    const { meter = 0, calibration = 0 } = expected.reading_count_by_kind;

    expect(result.samples.filter((sample) => sample.deviceKind === 'meter')).toHaveLength(
      meter + calibration,
    );
  });
});

it('asks for the date order of the ambiguous sample', async () => {
  const result = await readText(loadSample('libreview_ambiguous_date_order.csv'));

  expect(result).toMatchObject({ requiredChoices: ['dateOrder'], samples: [] });
});

it('keeps both passes of the repeated hour, in the order of the transmitter time', async () => {
  const { samples } = await readText(loadSample('dexcom_clarity_dst_fall_back.csv'), {
    timeZone: 'America/New_York',
  });

  expect(samples[0].takenAt).toBe('2025-11-02T04:51:20.000Z');
  expect(samples.at(-1).takenAt).toBe('2025-11-02T07:06:20.000Z');
  expect(samples.map((sample) => sample.valueMgDl)).toEqual([
    131, 129, 127, 125, 124, 122, 120, 118, 117, 115, 113, 112, 110, 109, 108, 110, 111, 113, 114,
    116, 117, 119, 121, 123, 126, 128, 130, 133,
  ]);
});
