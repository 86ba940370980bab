import { loadSample, readField, readText } from '../support/glucoseImportReader';

const quoteLines = (text) =>
  text.replace(/^[^\r\n]+/gm, (line) => `"${line.replaceAll('"', '""')}"`);

it.each([
  [
    'a clinic report',
    'libreview_us_mg_dl.csv',
    (text) => text.replace('\r\n', '\r\nSample User,01-01-1980\r\n'),
  ],
  [
    'two more ketone columns',
    'libreview_uk_mmol_l.csv',
    (text) =>
      text.replace('User Change Insulin (units)', '$&,Historic Ketone mmol/L,Scan Ketone mmol/L'),
  ],
  [
    'German AM and PM',
    'libreview_us_mg_dl.csv',
    (text) => text.replaceAll(' AM', ' vorm.').replaceAll(' PM', ' nachm.'),
  ],
  ['each line saved as one cell', 'libreview_de_decimal_comma.csv', quoteLines],
  [
    'only the lines with quotes saved as one cell',
    'libreview_de_decimal_comma.csv',
    (text) => text.replace(/^.*".*$/gm, quoteLines),
  ],
  ['two copies in one file', 'dexcom_clarity_us_mg_dl.csv', (text) => `${text}\r\n${text}`],
  ['rounded Unix times', 'nightscout_entries.csv', (text) => text.replace(/\d{13}/g, '1.7597E+12')],
  [
    'a remark that starts with a quote',
    'xdrip_sidiary_dst_spring_forward.csv',
    (text) => text.replace('141;;;;', '$&"big').replace('127;;;;', '$&12"'),
  ],
])('reads the same samples from %s as from %s', async (_variant, fileName, transform) => {
  const text = loadSample(fileName);
  const variantText = transform(text);

  expect(variantText).not.toBe(text);
  expect((await readText(variantText)).samples).toEqual((await readText(text)).samples);
});

it('asks for the order of dotted dates that are a month apart when read day first', async () => {
  const text = 'Time;Historic Glucose mg/dL\n03.11.2025 23:45;101\n03.12.2025 00:00;140';

  expect((await readText(text)).requiredChoices).toEqual(['dateOrder']);
});

it('finds the readings and their unit after many other Tidepool records', async () => {
  const lines = [
    'time,type,value,units',
    ...Array(200).fill('2025-03-14T07:00:00Z,basal,,'),
    '2025-03-14T07:20:00Z,bloodKetone,2.5,mmol/L',
    '2025-03-14T07:30:00Z,cbg,25,mmol/L',
  ];

  expect(await readField('valueMgDl', lines)).toEqual([450.4]);
});
