import { screen } from '@testing-library/react-native';

import { getProfile } from '@/db/profileRepository';

import { fillField, pressButton, selectOption, toggleCheckbox } from '../support/actions';
import {
  chooseDocument,
  confirmImport,
  listStoredReadings,
  openImport,
  openPreview,
} from '../support/glucoseImportActions';
import { loadSample } from '../support/glucoseImportReader';
import { createPickedDocument } from '../support/pickedDocument';

const ONE_READING = 'Time,Glucose (mg/dL)\n2026-07-14 12:00,101';

async function applyAndImport(app) {
  await pressButton('Done');
  await confirmImport();
  return listStoredReadings(app);
}

describe('choosing a file', () => {
  it('explains how to export from each product', async () => {
    await openImport();

    await pressButton(/^Export a CSV file/);

    expect(screen.getByText(/On the LibreView website/)).toBeOnTheScreen();
  });

  it('stays at the start when the picker is cancelled', async () => {
    await chooseDocument(await openImport(), null);

    expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
  });

  it.each([
    ['export.zip', 'PK\x03\x04', /Unzip it/],
    ['export.xlsx', 'PK\x03\x04', /save the sheet with your readings as “CSV UTF-8”/],
    ['report.pdf', '%PDF-1.7', /PDF report/],
  ])('says what to do with %s', async (name, content, expected) => {
    await chooseDocument(await openImport(), createPickedDocument(content, { name }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('refuses a file over 50 MB without reading it', async () => {
    const document = createPickedDocument(ONE_READING, { sizeBytes: 50_000_001 });

    await chooseDocument(await openImport(), document);

    expect(screen.getByText(/larger than 50 MB/)).toBeOnTheScreen();
    expect(document.readText).not.toHaveBeenCalled();
  });

  it('names the encoding when the phone cannot decode the file', async () => {
    const readText = () => Promise.reject(new Error('The text encoding is unknown'));

    await chooseDocument(await openImport(), createPickedDocument(ONE_READING, { readText }));

    expect(screen.getByText(/not UTF-8 text/)).toBeOnTheScreen();
  });

  it.each([
    ['read', ONE_READING],
    ['refused', '%PDF-1.7'],
  ])('deletes the copy of a file that it has %s', async (_outcome, content) => {
    const document = createPickedDocument(content);

    await chooseDocument(await openImport(), document);

    expect(document.deleteCopy).toHaveBeenCalledTimes(1);
  });
});

describe('the preview', () => {
  it('fills in the columns and shows the five earliest readings', async () => {
    await openPreview(loadSample('libreview_uk_mmol_l.csv'));

    expect(screen.getByText('LibreView export')).toBeOnTheScreen();
    expect(screen.getByLabelText('Value, Historic, Scan, Strip')).toBeOnTheScreen();
    expect(screen.getByLabelText('Dates, Day first')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time zone, Berlin')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^12 May 2025, /)).toHaveLength(5);
    expect(screen.getByLabelText('12 May 2025, 22:28, 6.1 mmol/L')).toBeOnTheScreen();
  });

  it('asks for an ambiguous date order before it offers Import', async () => {
    const app = await openPreview(loadSample('libreview_ambiguous_date_order.csv'));
    expect(screen.queryByRole('button', { name: 'Import' })).not.toBeOnTheScreen();

    await pressButton('Choose the date order');
    await selectOption('Month first');

    expect((await applyAndImport(app))[0].takenAt).toBe('2025-04-03T06:05:00.000Z');
  });

  it('asks for an ambiguous unit', async () => {
    const app = await openPreview('Time,Glucose\n2026-07-14 12:00,25');

    await pressButton('Choose the unit');
    await selectOption('mmol/L');

    expect(await applyAndImport(app)).toMatchObject([{ valueMgDl: 450.4 }]);
  });

  it('asks for a value column that has an unknown name', async () => {
    const app = await openPreview('Time,Weight,Mine\n2026-07-14 12:00,80,101');

    await pressButton('Choose the value column');
    await toggleCheckbox('Mine');

    expect(await applyAndImport(app)).toMatchObject([{ valueMgDl: 101 }]);
  });

  it('stores the chosen device kind', async () => {
    const app = await openPreview(ONE_READING);

    await pressButton('Measured by, Meter');
    await selectOption('Sensor');

    expect(await applyAndImport(app)).toMatchObject([{ deviceKind: 'sensor' }]);
  });

  it('uses and remembers the chosen time zone', async () => {
    const app = await openPreview(ONE_READING);

    await pressButton('Time zone, Berlin');
    await fillField('Country or city', 'japan');
    await selectOption('Tokyo');

    expect(await applyAndImport(app)).toMatchObject([{ takenAt: '2026-07-14T03:00:00.000Z' }]);
    expect(await getProfile(app.database)).toMatchObject({ importTimeZone: 'Asia/Tokyo' });
  });
});
