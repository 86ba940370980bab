import { fireEvent, screen } from '@testing-library/react-native';

import { listDrafts } from '@/db/mealRepository';

import { fillField, pressButton, pressDialogButton } from '../support/actions';
import {
  changeAppState,
  findHeading,
  listMediaFiles,
  sendPhoto,
  takePhoto,
} from '../support/captureActions';
import { launchSignedIn } from '../support/renderApp';

describe('taking a photo', () => {
  it.each([
    ['Take photo', 'camera'],
    ['Choose from library', 'library'],
  ])('"%s" stores only the downscaled copy', async (buttonName, fileName) => {
    const { services } = await launchSignedIn();

    await pressButton('Photo');
    await pressButton(buttonName);

    const [path] = await listMediaFiles(services);
    const sourceUri = new TextDecoder().decode(await services.persistentFiles.readFile(path));
    expect(sourceUri).toBe(`file:///temporary/${fileName}-downscaled.jpg`);
    expect(services.deleteTemporaryFile).toHaveBeenCalledWith(`file:///temporary/${fileName}.jpg`);
  });

  it('turns the flash on', async () => {
    await launchSignedIn();

    await pressButton('Photo');
    await pressButton('Turn the flash on');

    expect(screen.getByTestId('camera')).toHaveProp('isFlashOn', true);
  });

  it('stays on the camera when the library is cancelled', async () => {
    const { services } = await launchSignedIn();
    services.photos.pickPhoto.mockResolvedValue(null);

    await pressButton('Photo');
    await pressButton('Choose from library');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('says so when a photo cannot be decoded', async () => {
    const { services } = await launchSignedIn();
    services.photos.downscalePhoto.mockRejectedValue(new Error('Unsupported image format'));

    await takePhoto();

    expect(await screen.findByText('Could not use this photo')).toBeOnTheScreen();
  });

  it('says so when the camera cannot start', async () => {
    await launchSignedIn();

    await pressButton('Photo');
    await fireEvent(await screen.findByTestId('camera'), 'stateChange', 'failed');

    expect(await findHeading('The camera could not start')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });
});

describe('the preview', () => {
  let app;

  beforeEach(async () => {
    app = await launchSignedIn();
    await takePhoto();
    await fillField('Note (optional)', '150 g of rice');
  });

  it('sends the stored photo with its note', async () => {
    const analyzeImage = jest.spyOn(app.services.analysis, 'analyzeImage');

    await pressButton('Send');

    const [path] = await listMediaFiles(app.services);
    expect(analyzeImage.mock.calls).toEqual([
      [`file:///documents/${path}`, '150 g of rice', expect.objectContaining({ token: 'token-1' })],
    ]);
  });

  it('deletes the photo on Retake', async () => {
    await pressButton('Retake');

    expect(await listMediaFiles(app.services)).toEqual([]);
  });

  it('keeps the note through Retake', async () => {
    await pressButton('Retake');
    await pressButton('Take photo');

    expect(await screen.findByDisplayValue('150 g of rice')).toBeOnTheScreen();
  });

  it('deletes the photo when it is discarded', async () => {
    await pressButton('Close');
    await pressDialogButton('Discard');

    expect(app.getPathname()).toBe('/');
    expect(await listMediaFiles(app.services)).toEqual([]);
  });

  it('can be sent again after the draft could not be stored', async () => {
    app.services.databaseFiles.failStatements(/insert into "meals"/);
    await pressButton('Send');
    expect(await screen.findByText('Could not save this photo')).toBeOnTheScreen();
    await pressDialogButton('OK');

    app.services.databaseFiles.failStatements(null);
    await pressButton('Send');

    expect(await screen.findByLabelText(/^Meal total: 68 g/)).toBeOnTheScreen();
  });
});

describe('a refused camera permission', () => {
  let app;

  beforeEach(async () => {
    app = await launchSignedIn({ scenarios: { permissions: 'refused' } });
    await pressButton('Photo');
  });

  it('explains why the camera is needed and opens Settings', async () => {
    await pressButton('Open Settings');

    expect(screen.getByText(/needs the camera to photograph your meal/)).toBeOnTheScreen();
    expect(app.services.permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  it('offers the library', async () => {
    await pressButton('Choose from library');

    expect(await screen.findByRole('button', { name: 'Send' })).toBeOnTheScreen();
  });

  it('shows the camera after access is allowed in Settings', async () => {
    app.setScenarios({ permissions: 'real' });
    await changeAppState('active');

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });
});

describe('a sent photo', () => {
  it('is described from its note, and kept, when the server has no photo analysis', async () => {
    const { database } = await launchSignedIn({ scenarios: { analysis: 'no vision model' } });
    await takePhoto();
    await fillField('Note (optional)', 'pasta');
    await pressButton('Send');

    await pressButton('Describe the meal');
    await pressButton('Continue');

    expect(await screen.findByLabelText(/^Meal total: 68 g/)).toBeOnTheScreen();
    expect(await listDrafts(database)).toMatchObject([
      { transcript: 'pasta', photoUri: expect.stringMatching(/\.jpg$/) },
    ]);
  });

  it('is deleted when its meal is discarded in Review', async () => {
    const { services } = await launchSignedIn();
    await sendPhoto();

    await pressButton('Discard');
    await pressDialogButton('Discard');

    expect(await listMediaFiles(services)).toEqual([]);
  });
});
