import { readField, readText } from '../support/glucoseImportReader';

function buildLines(labels, rows) {
  return [`Time,${labels}`, ...rows.map((row, hour) => `2025-03-14 ${hour}:30,${row}`)];
}

it.each([
  ['Glucose (mmol/L)', ['11,8'], '11,8'],
  ['Glucose (mmol/L),Notes', ['5.6,lunch', '11,8'], '11,8'],
  ['Glucose,Bemerkung', ['11,8', '5,6'], '11,8'],
  ['Glucose,Carbs,Insulin', ['11,8,45', '7'], '11,8'],
  ['Glucose,Carbs', ['11,8', '5.6'], '11,8'],
  ['Glucose (g/L),Carbs', ['1,25'], '1,25'],
  ['Insulin,Glucose (mmol/L)', ['4,5,11.8'], '4,5'],
  ['Insulin,Glucose,Carbs', ['4,5,11.8', '3,5.6'], '4,5'],
  ['Insulin,Carbs,Glucose (mg/dL)', ['4,5,120,101'], '4,5'],
  ['Insulin,Carbs,Glucose (mg/dL),Notes', ['4,5,45,101'], '4,5'],
])('refuses the columns %s with %j and quotes %s', async (labels, rows, expected) => {
  await expect(readText(buildLines(labels, rows).join('\n'))).rejects.toMatchObject({
    code: 'splitDecimal',
    message: expect.stringContaining(`“${expected}”`),
  });
});

it.each([
  ['Glucose,Insulin', ['10,4', '12.5,'], [180.16, 225.2]],
  ['Glucose,Insulin', ['10,4', '"12,5",6'], [180.16, 225.2]],
  ['Glucose,Carbs', ['30,15', '95,40', '140'], [30, 95, 140]],
  ['Glucose,Notes', ['95,40', '140'], [95, 140]],
])('reads the columns %s with %j as separate numbers', async (labels, rows, expected) => {
  expect(await readField('valueMgDl', buildLines(labels, rows))).toEqual(
    expected.map((valueMgDl) => expect.closeTo(valueMgDl, 6)),
  );
});
