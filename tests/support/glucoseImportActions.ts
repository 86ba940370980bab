import { screen, waitFor } from '@testing-library/react-native';

import { glucoseReadings } from '@/db/schema/glucose';

import { advanceTime, pressButton } from './actions';
import { createPickedDocument } from './pickedDocument';
import { launchSignedIn } from './renderApp';

export async function openImport(options = {}) {
  const app = await launchSignedIn(options);
  await pressButton(/^Glucose/);
  await pressButton('Import CSV');
  return app;
}

/** Waits until the file has been read or stored. */
async function waitForImportTask() {
  await waitFor(() => {
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
    expect(screen.queryByRole('button', { busy: true })).not.toBeOnTheScreen();
  });
  await advanceTime(0);
}

export async function chooseDocument({ services }, document) {
  services.documents.pickDocument.mockResolvedValueOnce(document);
  await pressButton(/Choose (another )?file$/);
  await waitForImportTask();
}

export async function openPreview(content, options = {}) {
  const app = await openImport(options);
  await chooseDocument(app, createPickedDocument(content));
  return app;
}

export async function confirmImport() {
  await waitForImportTask();
  await pressButton('Import');
  await waitForImportTask();
}

export function listStoredReadings({ database }) {
  return database.read((orm) =>
    orm.select().from(glucoseReadings).orderBy(glucoseReadings.takenAt),
  );
}
