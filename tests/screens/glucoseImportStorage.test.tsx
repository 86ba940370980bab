import { screen } from '@testing-library/react-native';

import { importBatches } from '@/db/schema/glucose';

import { restartApp } from '../support/accountActions';
import { advanceTime, goBack, pressButton, pressDialogButton } from '../support/actions';
import { buildTestReading } from '../support/builders';
import {
  chooseDocument,
  confirmImport,
  listStoredReadings,
  openImport,
  openPreview,
} from '../support/glucoseImportActions';
import { loadSample } from '../support/glucoseImportReader';
import { createPickedDocument } from '../support/pickedDocument';

const CLARITY_EXPORT = loadSample('dexcom_clarity_us_mg_dl.csv');

function listStoredBatches({ database }) {
  return database.read((orm) => orm.select().from(importBatches));
}

describe('an import', () => {
  it('records its batch', async () => {
    const app = await openPreview(CLARITY_EXPORT);

    await confirmImport();

    expect(await listStoredBatches(app)).toMatchObject([
      {
        fileName: expect.stringMatching(/^Dexcom Clarity export, .*18.*2025$/),
        rowCount: 28,
        skippedCount: 12,
      },
    ]);
  });

  it('stores no name or serial number from the file or its name', async () => {
    const app = await openImport();
    const name = 'SampleUser_glucose_4-14-2025.csv';
    await chooseDocument(app, createPickedDocument(loadSample('libreview_us_mg_dl.csv'), { name }));

    await confirmImport();

    const rows = [...(await listStoredReadings(app)), ...(await listStoredBatches(app))];
    expect(rows).toHaveLength(16);
    expect(JSON.stringify(rows)).not.toMatch(/Sample|AAAA000/);
  });

  it('leads to the day of its last reading', async () => {
    const app = await openPreview(CLARITY_EXPORT);
    await confirmImport();

    await pressButton('View readings');

    expect(app.getPathname()).toBe('/glucose');
    expect(await screen.findByText('16 readings')).toBeOnTheScreen();
  });

  it('adds nothing the second time', async () => {
    const app = await openPreview(loadSample('libreview_uk_mmol_l.csv'));
    await confirmImport();
    await pressButton('Import more or undo');

    await chooseDocument(app, createPickedDocument(loadSample('libreview_uk_mmol_l.csv')));

    expect(screen.getByText('Nothing new')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  it('adds nothing when the phone has moved to another time zone', async () => {
    await openPreview('Time,Glucose (mg/dL)\n2026-07-14 12:00,101', {
      profile: { importTimeZone: 'America/New_York' },
      readings: [buildTestReading({ takenAt: '2026-07-14T16:00Z', valueMgDl: 101 })],
    });

    expect(screen.getByLabelText('Time zone, New York')).toBeOnTheScreen();
    expect(screen.getByText('Nothing new')).toBeOnTheScreen();
  });

  it('is undone without removing other readings', async () => {
    const manualReading = buildTestReading();
    const app = await openPreview(CLARITY_EXPORT, { readings: [manualReading] });
    await confirmImport();
    await pressButton('Import more or undo');

    await pressButton(/^Undo import of Dexcom Clarity export/);
    expect(screen.getByText(/removes the 16 readings/)).toBeOnTheScreen();
    await pressDialogButton('Undo import');

    expect(await listStoredReadings(app)).toEqual([manualReading]);
    expect(screen.queryByText('Earlier imports')).not.toBeOnTheScreen();
  });
});

describe('when the disk fails at the end of an import', () => {
  let app;

  beforeEach(async () => {
    app = await openPreview(CLARITY_EXPORT);
    app.services.databaseFiles.failStatements(/^COMMIT/);
    await confirmImport();
  });

  it('stores nothing and says so', async () => {
    expect(screen.getByText('Could not import the readings')).toBeOnTheScreen();
    expect(await listStoredReadings(app)).toEqual([]);
    expect(await listStoredBatches(app)).toEqual([]);
  });

  it('succeeds on the next attempt', async () => {
    app.services.databaseFiles.failStatements(null);
    await pressDialogButton('OK');

    await confirmImport();

    expect(screen.getByText('16 imported, 12 skipped')).toBeOnTheScreen();
  });
});

describe('an interrupted import', () => {
  it.each([
    ['Cancel', () => pressButton('Cancel')],
    ['Back', goBack],
  ])('is rolled back after %s', async (_control, interruptImport) => {
    const app = await openPreview(CLARITY_EXPORT);
    const resumeStatements = app.services.databaseFiles.pauseStatements();
    await pressButton('Import');
    expect(screen.getByRole('progressbar', { name: 'Importing 16 readings' })).toBeOnTheScreen();

    await interruptImport();
    resumeStatements();
    await advanceTime(0);

    expect(await screen.findByText('Import cancelled')).toBeOnTheScreen();
    expect(await listStoredReadings(app)).toEqual([]);
  });
});

describe('after the app is killed', () => {
  const NOTICE = /import was interrupted/;

  async function restartDuringImport() {
    const app = await openPreview(CLARITY_EXPORT);
    app.services.databaseFiles.freezeOpenConnections();
    await pressButton('Import');
    await restartApp(app);
  }

  it('reports an import that had not committed', async () => {
    await restartDuringImport();

    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
  });

  it('stops reporting it on Dismiss', async () => {
    await restartDuringImport();

    await pressButton('Dismiss');

    expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
  });

  it('reports nothing if the import had committed', async () => {
    const app = await openPreview(CLARITY_EXPORT);
    jest.spyOn(app.services.preferenceStorage, 'removeItem').mockResolvedValueOnce();
    await confirmImport();

    await restartApp(app);

    await screen.findByText('Carbs today');
    expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
  });
});
