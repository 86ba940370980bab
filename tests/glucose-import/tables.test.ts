import { buildHourlyLines, readField, readText } from '../support/glucoseImportReader';

describe('layouts', () => {
  it.each([
    ['no header', '2025-03-14 07:30,101\n2025-03-14 12:30,140'],
    ['a title and a total', 'My log\n\nWhen;BG\n14/3/25 7:30;101\n;\n15/3/25 9:30;140\nTotal;241'],
    ['a separator line', 'sep=|\nTime|Value\r2025-03-14 07:30|101\r\n2025-03-14 12:30|140'],
    ['spaces before quotes', 'Time, BG\n"Mar 14, 2025 7:30", "101,0"\n"Mar 14, 2025 9:30", "140"'],
    ['a stray quote', 'Note,Time,BG\n"6 inch,2025-03-14 07:30,101\n"a" b,2025-03-14 12:30,140'],
    [
      'one value in two units',
      'Time,mg/dL,mmol/L\n2025-03-14 07:30,101,5.6\n2025-03-14 9:30,140,7.8',
    ],
    [
      'a column for each occasion',
      'Time,Fasting BG,BG after lunch\n2025-03-14 07:30,101,\n2025-03-14 14:30,,140',
    ],
    [
      'a target and ketones',
      'Time,Target mg/dL,BG,Ketones mmol/L\n2025-03-14 07:30,110,101,1.5\n2025-03-14 14:30,110,140,',
    ],
    [
      'several quantities in one column',
      'time,type,value\n1741937400,smbg,101\n1741938400,weight,80\n1741938500,Blood pressure,120\n1741939400,Blood glucose,140',
    ],
    [
      'a second table of another quantity',
      'Time,BG\n2025-03-14 07:30,101\n2025-03-14 12:30,140\n\nTime,Weight\n2025-03-14 08:00,80',
    ],
    [
      'a second table of meter readings',
      'Description,EventDateTime,Readings (mg/dL)\nEGV,2025-03-14T07:30:00,101\n\nDescription,EventDateTime,BG (mg/dL),Note\nBG,2025-03-14T12:30:00,140,',
    ],
    [
      'the legacy CareLink columns',
      'Name,User\nIndex,Date,Time,Timestamp,New Device Time,BG Reading (mg/dL),BWZ BG Input (mg/dL),Sensor Glucose (mg/dL)\n1,14/03/11,07:30:00,14/03/11 07:30:00,,101,99,\n2,15/03/11,08:30:00,15/03/11 08:30:00,,,,140',
    ],
    [
      'old Nightscout date strings',
      '"Tue Feb 13 00:50:20 AEDT 2018",1518443420000,101,"Flat","x"\n"Tue Feb 13 00:55:20 AEDT 2018",1518443720000,140,"Flat","x"',
    ],
    [
      'Nightscout times that a spreadsheet rounded',
      '2025-10-05T21:30:29.000Z,1.7597E+12,101,Flat,x\n2025-10-05T21:35:29.000Z,1.7597E+12,140,Flat,x',
    ],
    [
      'French Clarity columns',
      'Index,Horodateur (AAAA-MM-JJThh:mm:ss),Type d’événement,Valeur de glycémie (mg/dL),Valeur glycémique (grammes),Vitesse de variation de la glycémie (mg/dL/min)\n1,,Alerte,250,,3\n2,2025-03-14 07:30:00,Valeur de glycémie estimée,101,,\n3,2025-03-14 07:31:00,Glucides,,45,\n4,2025-03-14 07:35:00,Valeur de glycémie estimée,140,,',
    ],
  ])('reads a file with %s', async (_feature, text) => {
    expect(await readField('valueMgDl', [text])).toEqual([101, 140]);
  });

  it('reads a glucose column whose first rows are empty', async () => {
    const lines = [
      'Time,Glucose (mg/dL),Value',
      ...Array(200).fill('2025-03-14 07:30,,80'),
      '2025-03-14 12:30,101,',
    ];

    expect(await readField('valueMgDl', lines)).toEqual([101]);
  });
});

describe('column choice', () => {
  it.each([
    ['no column is named as glucose', 'Time,Weight\n2025-03-14 07:30,80', 'valueColumns'],
    [
      'two readings share one time',
      'Time,BG before,BG after\n2025-03-14 07:30,90,140',
      'valueColumns',
    ],
    ['there is no time of day', 'Date,Glucose\n2025-03-14,101', 'timeColumns'],
    ['a count looks like a time', 'Date,Steps per day,BG\n2025-03-14,1930,101', 'timeColumns'],
    ['times are day fractions', 'Date,Time,Glucose\n2025-03-14,0.25,101', 'timeColumns'],
    ['two times fit', 'Date,Meal time,Test time,BG\n2025-03-14,07:30,09:30,101', 'timeColumns'],
  ])('is required when %s', async (_condition, text, expected) => {
    expect((await readText(text)).requiredChoices).toEqual([expected]);
  });

  it('reads the chosen columns', async () => {
    const text = 'A,B,C,D,E\n2025-03-14,07:30,09:30,80,101';

    const { samples } = await readText(text, { timeColumns: [0, 2], valueColumns: [4] });

    expect(samples).toMatchObject([{ takenAt: '2025-03-14T09:30:00.000Z', valueMgDl: 101 }]);
  });
});

describe('refusals', () => {
  const swedishText = buildHourlyLines('Glukosvärde (mmol/l)', ['6,2', 'Lågt']).join('\n');

  it.each([
    ['empty', ''],
    ['empty', 'Time,Glucose\n'],
    ['noTable', 'Dear diary, my glucose was fine today.'],
    ['markup', '[{"sgv": 101, "date": 1741980600000}]'],
    ['notUtf8', Buffer.from(swedishText, 'utf16le').toString()],
    ['notUtf8', Buffer.from(swedishText, 'latin1').toString()],
    ['convertedDates', 'Time,Historic Glucose mg/dL\n2025-12-03 23:45,101\n03-13-2025 00:00,99'],
    ['longRow', `Time,BG\n2025-03-14 07:30,101\n${'a,'.repeat(600_000)}`],
    ['brokenQuotes', `Time,BG,Note\n${'2025-03-14 07:30,101,"a"b\n'.repeat(500)}`],
  ])('gives the cause %s (case %#)', async (code, text) => {
    await expect(readText(text)).rejects.toMatchObject({ code });
  });
});
