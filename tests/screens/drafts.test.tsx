import { act, screen } from '@testing-library/react-native';

import { findMeal, listDrafts } from '@/db/mealRepository';

import { advanceTime, pressButton, pressDialogButton } from '../support/actions';
import { buildTestMeal } from '../support/builders';
import { listMediaFiles, MEDIA_DIRECTORY, takePhoto } from '../support/captureActions';
import { createTestServices } from '../support/createTestServices';
import { launchSignedIn } from '../support/renderApp';

const PHOTO_PATH = `${MEDIA_DIRECTORY}/photo.jpg`;
const MINUTE_MS = 60_000;
const CLEANUP_DELAY_MS = 2000;
const UNANALYZED = { items: [], pendingAnalysis: 'image' };

/** Launches with a photo draft that expires in one minute. */
async function launchWithDraft(fields = {}, options = {}) {
  const services = createTestServices();
  await services.persistentFiles.writeFile(PHOTO_PATH, 'photo');
  const draft = buildTestMeal({
    status: 'draft',
    eatenAt: '2027-01-07T17:26',
    photoUri: PHOTO_PATH,
    ...fields,
  });
  return { ...(await launchSignedIn({ services, meals: [draft], ...options })), draft };
}

describe('a draft on Today', () => {
  it('shows its expiry and is not in the total', async () => {
    await launchWithDraft({ eatenAt: '2027-01-08T12:00' });

    expect(
      await screen.findByRole('button', { name: 'Rice, Expires tomorrow, 12:00' }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Carbs today: 0 g')).toBeOnTheScreen();
  });

  it('is deleted with its photo after a confirmation', async () => {
    const { services } = await launchWithDraft();

    await pressButton('Delete draft: Rice');
    await pressDialogButton('Delete');

    expect(screen.queryByText('Drafts')).not.toBeOnTheScreen();
    expect(await listMediaFiles(services)).toEqual([]);
  });

  it('is offered for analysis once the network returns', async () => {
    const { setScenarios } = await launchWithDraft(UNANALYZED, {
      scenarios: { network: 'offline' },
    });
    expect(await screen.findByText('Analyse when back online')).toBeOnTheScreen();

    await act(async () => setScenarios({ network: 'real' }));

    expect(await screen.findByText('1 draft is ready to analyse')).toBeOnTheScreen();
  });

  it('stays a draft with its capture time after analysis', async () => {
    const { database, draft } = await launchWithDraft(UNANALYZED);

    await pressButton('Analyse');

    expect(await screen.findByLabelText(/^Meal total: 68 g/)).toBeOnTheScreen();
    expect(await listDrafts(database)).toMatchObject([{ id: draft.id, eatenAt: draft.eatenAt }]);
  });
});

describe('expiry', () => {
  it('deletes a draft and its photo after 24 hours', async () => {
    const { database, services } = await launchWithDraft();
    await screen.findByText('Drafts');

    await advanceTime(MINUTE_MS);

    expect(await listDrafts(database)).toEqual([]);
    expect(await listMediaFiles(services)).toEqual([]);
  });

  it('is stated when the analysis of an old draft fails', async () => {
    await launchWithDraft(UNANALYZED, { scenarios: { analysis: 'server error' } });

    await pressButton('Analyse');

    expect(await screen.findByText(/It expires today, 17:26\./)).toBeOnTheScreen();
  });

  it('deletes a draft that expired while the app was closed', async () => {
    const { database } = await launchWithDraft({ eatenAt: '2027-01-01T12:00' });

    await advanceTime(0);

    expect(await listDrafts(database)).toEqual([]);
  });

  it('keeps a draft that is open in Review and then saved', async () => {
    const { database, services, draft } = await launchWithDraft();
    await pressButton(/^Rice, Expires/);

    await advanceTime(2 * MINUTE_MS);
    await pressButton('Save');
    await advanceTime(MINUTE_MS);

    expect(await findMeal(database, draft.id)).toMatchObject({ status: 'saved' });
    expect(await listMediaFiles(services)).toEqual([PHOTO_PATH]);
  });
});

describe('opening the diary', () => {
  it('deletes only the files that no meal refers to', async () => {
    const services = createTestServices();
    const audioPath = `${MEDIA_DIRECTORY}/recording.m4a`;
    for (const path of [PHOTO_PATH, audioPath, `${MEDIA_DIRECTORY}/orphan.jpg`]) {
      await services.persistentFiles.writeFile(path, 'content');
    }
    const meals = [
      buildTestMeal({ photoUri: PHOTO_PATH }),
      buildTestMeal({ status: 'draft', items: [], audioUri: audioPath }),
    ];

    await launchSignedIn({ services, meals });
    await advanceTime(CLEANUP_DELAY_MS);

    expect(await listMediaFiles(services)).toEqual([PHOTO_PATH, audioPath]);
  });

  it('shows Today before it deletes an orphan file', async () => {
    const services = createTestServices();
    await services.persistentFiles.writeFile(PHOTO_PATH, 'photo');

    await launchSignedIn({ services });

    expect(await screen.findByText('No meals yet today')).toBeOnTheScreen();
    expect(await listMediaFiles(services)).toEqual([PHOTO_PATH]);
  });

  it('keeps a photo that is taken before the cleanup runs', async () => {
    const { services } = await launchSignedIn();

    await takePhoto();
    await advanceTime(CLEANUP_DELAY_MS);

    expect(await listMediaFiles(services)).toHaveLength(1);
  });
});
