import { screen } from '@testing-library/react-native';

import { getDiaryCounts } from '@/db/diaryRepository';

import { launchSettings, restartApp } from '../support/accountActions';
import { advanceTime, goBack, pressButton } from '../support/actions';
import { createFilledPhone, exportArchive, replaceInEntry } from '../support/backup';
import { createPickedDocument } from '../support/pickedDocument';

/** Makes the next call of the method wait. Returns a function that lets it finish. */
function pauseNextCall(object, methodName) {
  let resolveCall;
  jest
    .spyOn(object, methodName)
    .mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return async function resumeCall() {
    resolveCall();
    await advanceTime(0);
  };
}

describe('Export all data', () => {
  async function startExport() {
    await pressButton('Export all data, Not exported yet');
    await pressButton('Export');
  }

  it('shares one ZIP file named after the day', async () => {
    const { services } = await launchSettings();

    await startExport();

    expect(await screen.findByText('Your export is ready')).toBeOnTheScreen();
    expect(services.documents.shareFile.mock.calls).toEqual([
      ['file:///cache/accounts/user/exports/farro-diary-2027-01-08.zip', 'application/zip'],
    ]);
  });

  it('shows the date of the last export in Settings', async () => {
    await launchSettings();

    await startExport();
    await pressButton('I have saved it');

    expect(await screen.findByText('Last export: Today')).toBeOnTheScreen();
  });

  it('records no export when the user leaves without saving the file', async () => {
    await launchSettings();
    await startExport();
    await screen.findByText('Your export is ready');

    await goBack();

    expect(await screen.findByText('Not exported yet')).toBeOnTheScreen();
  });

  it('shares nothing when the disk is full', async () => {
    const { services } = await launchSettings();
    jest.spyOn(services.cacheFiles, 'appendToFile').mockRejectedValue(new Error('No space left'));

    await startExport();

    expect(await screen.findByText('Could not export your diary')).toBeOnTheScreen();
    expect(services.documents.shareFile).not.toHaveBeenCalled();
  });
});

describe('Restore', () => {
  let archiveBytes;

  beforeAll(async () => {
    jest.useRealTimers();
    archiveBytes = await exportArchive(await createFilledPhone());
  });

  async function chooseFile(bytes) {
    const app = await launchSettings();
    const document = bytes && createPickedDocument(bytes);
    app.services.documents.pickDocument.mockResolvedValue(document);
    await pressButton('Restore from an export');
    await pressButton('Choose file');
    return { ...app, document };
  }

  async function interruptRestore() {
    const app = await chooseFile(archiveBytes);
    pauseNextCall(app.services.persistentFiles, 'listFiles');
    await pressButton('Restore');
    await restartApp(app);
  }

  it('adds nothing before the user confirms', async () => {
    const { database } = await chooseFile(archiveBytes);

    expect(await screen.findByText('In this export')).toBeOnTheScreen();
    expect((await getDiaryCounts(database)).mealCount).toBe(0);
  });

  it('shows the restored meals on Today', async () => {
    await chooseFile(archiveBytes);

    await pressButton('Restore');
    await pressButton('Done');

    expect(
      await screen.findByRole('button', { name: /^Rice & Juice, 0 g carbs/ }),
    ).toBeOnTheScreen();
  });

  it('says that it left out an expired draft', async () => {
    await chooseFile(archiveBytes);
    jest.setSystemTime(new Date('2027-01-10T12:00'));

    await pressButton('Restore');

    expect(
      await screen.findByText('Your diary has everything in this export, except 1 expired draft.'),
    ).toBeOnTheScreen();
  });

  it('deletes its copy of the file when the screen closes', async () => {
    const { document } = await chooseFile(archiveBytes);

    await pressButton('Restore');
    await pressButton('Done');

    expect(document.deleteCopy).toHaveBeenCalledTimes(1);
  });

  it('stays on the first step when the picker is dismissed', async () => {
    await chooseFile(null);

    expect(await screen.findByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
  });

  it('changes nothing when it is cancelled in progress', async () => {
    const { services, database } = await chooseFile(archiveBytes);
    const resumeWrite = pauseNextCall(services.persistentFiles, 'writeFile');
    await pressButton('Restore');
    await screen.findByRole('progressbar', { name: 'Restoring your diary' });

    await pressButton('Cancel');
    await resumeWrite();

    expect(await screen.findByText('In this export')).toBeOnTheScreen();
    expect((await getDiaryCounts(database)).mealCount).toBe(0);
  });

  it('says at the next launch that it was interrupted', async () => {
    await interruptRestore();

    expect(await screen.findByText(/Your last restore was interrupted/)).toBeOnTheScreen();
  });

  it('stops reporting an interruption on Dismiss', async () => {
    await interruptRestore();

    await pressButton('Dismiss');

    expect(screen.queryByText(/was interrupted/)).not.toBeOnTheScreen();
  });

  it('reports no interruption once it has finished', async () => {
    await chooseFile(archiveBytes);

    await pressButton('Restore');
    await pressButton('Done');

    expect(screen.queryByText(/was interrupted/)).not.toBeOnTheScreen();
  });

  it.each([
    ['This is not a Farro export', (bytes) => bytes.slice(1)],
    ['This file is damaged', (bytes) => bytes.slice(0, 500)],
    [
      'Update Farro to restore this',
      (bytes) => replaceInEntry(bytes, 'farro.json', '"version":1', '"version":2'),
    ],
  ])('says "%s"', async (title, alterArchive) => {
    await chooseFile(alterArchive(archiveBytes));

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('succeeds on Retry after a full disk', async () => {
    const { services } = await chooseFile(archiveBytes);
    services.databaseFiles.failStatements(/COMMIT/);
    await pressButton('Restore');
    await screen.findByText('Could not restore your diary');
    services.databaseFiles.failStatements(null);

    await pressButton('Retry');

    expect(await screen.findByText('Diary restored')).toBeOnTheScreen();
  });
});
