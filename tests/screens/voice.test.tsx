import { act, fireEvent, screen } from '@testing-library/react-native';

import { listDrafts } from '@/db/mealRepository';

import { advanceTime, fillField, goBack, pressButton, pressDialogButton } from '../support/actions';
import {
  changeAppState,
  findHeading,
  listMediaFiles,
  pressRecordButton,
  recordMeal,
} from '../support/captureActions';
import { RECORDING_URI } from '../support/fakeCaptureServices';
import { launchSignedIn } from '../support/renderApp';

const TRANSCRIPT = 'a plate of pasta with tomato sauce';
const TAP_MS = 100;

describe('recording', () => {
  let app;

  beforeEach(async () => {
    app = await launchSignedIn();
    await pressButton('Voice');
  });

  it('rejects a press that is too short', async () => {
    await pressRecordButton(500);

    expect(screen.getByText(/That was too short/)).toBeOnTheScreen();
    expect(await listDrafts(app.database)).toEqual([]);
  });

  it('starts and stops with a screen reader’s activation', async () => {
    for (const name of ['Record', 'Stop recording']) {
      await fireEvent(screen.getByRole('button', { name }), 'accessibilityAction');
      await advanceTime(2000);
    }

    expect(await screen.findByDisplayValue(TRANSCRIPT)).toBeOnTheScreen();
  });

  it('says so when the microphone cannot start', async () => {
    jest
      .spyOn(app.services.recorder, 'startRecording')
      .mockRejectedValue(new Error('Session is busy'));

    await pressRecordButton(3000);

    expect(screen.getByText(/Could not record/)).toBeOnTheScreen();
  });

  it('keeps recording after a tap that ends before the next render', async () => {
    const button = screen.getByRole('button', { name: 'Record' });

    await act(async () => {
      await fireEvent(button, 'pressIn');
      await fireEvent(button, 'pressOut');
    });
    await advanceTime(2000);

    expect(screen.getByText('0:02 of 1:00')).toBeOnTheScreen();
  });

  it('does not call an immediate interruption too short', async () => {
    await pressRecordButton(TAP_MS);

    app.services.recorder.simulateInterruption();
    await advanceTime(100);

    expect(screen.getByText(/Could not record/)).toBeOnTheScreen();
  });

  describe('after a tap', () => {
    beforeEach(async () => {
      await pressRecordButton(TAP_MS);
      await advanceTime(7000);
    });

    it('shows the elapsed time', () => {
      expect(screen.getByText('0:07 of 1:00')).toBeOnTheScreen();
    });

    it('stops at the next tap', async () => {
      await pressRecordButton(TAP_MS);

      expect(await screen.findByDisplayValue(TRANSCRIPT)).toBeOnTheScreen();
    });

    it('stops at 60 s', async () => {
      await advanceTime(52_000);
      expect(screen.getByText('0:59 of 1:00')).toBeOnTheScreen();

      await advanceTime(1000);

      expect(await screen.findByText(/stopped at 1 minute/)).toBeOnTheScreen();
    });

    it.each([
      ['a call', () => app.services.recorder.simulateInterruption()],
      ['the app going to the background', () => changeAppState('background')],
    ])('keeps what was said before %s, with a warning', async (_cause, interruptRecording) => {
      await interruptRecording();
      await advanceTime(100);

      expect(await screen.findByDisplayValue(TRANSCRIPT)).toBeOnTheScreen();
      expect(screen.getByText(/The recording was interrupted/)).toBeOnTheScreen();
    });

    it('warns of an interruption while offline', async () => {
      await act(async () => app.setScenarios({ network: 'offline' }));

      await changeAppState('background');

      expect(await findHeading('Analyse when back online')).toBeOnTheScreen();
      expect(screen.getByText(/The recording was interrupted/)).toBeOnTheScreen();
    });

    it('deletes the file when Back releases the recorder before it stops', async () => {
      jest
        .spyOn(app.services.recorder, 'stopRecording')
        .mockRejectedValue(new Error('The shared object was already released'));

      await goBack();

      expect(app.services.deleteTemporaryFile).toHaveBeenCalledWith(RECORDING_URI);
    });

    it('is stopped and discarded by Back', async () => {
      await goBack();

      expect(app.services.recorder.getStatus().isRecording).toBe(false);
      expect(await listDrafts(app.database)).toEqual([]);
    });
  });
});

describe('the transcript', () => {
  let app;

  beforeEach(async () => {
    app = await launchSignedIn();
    await recordMeal();
    await screen.findByDisplayValue(TRANSCRIPT);
  });

  it('replaces the recording', async () => {
    expect(await listMediaFiles(app.services)).toEqual([]);
    expect(await listDrafts(app.database)).toMatchObject([
      { inputMethod: 'voice', transcript: TRANSCRIPT, audioUri: null },
    ]);
  });

  it('is analyzed as edited', async () => {
    const analyzeText = jest.spyOn(app.services.analysis, 'analyzeText');

    await fillField('What Farro heard', 'pasta with pesto');
    await pressButton('Send');

    expect(await screen.findByLabelText(/^Meal total/)).toBeOnTheScreen();
    expect(analyzeText).toHaveBeenCalledWith('pasta with pesto', expect.anything());
  });

  it('cannot be sent empty', async () => {
    await fillField('What Farro heard', ' ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps its edits when Record again is not confirmed', async () => {
    await fillField('What Farro heard', 'pasta with pesto');

    await pressButton('Record again');
    await pressDialogButton('Keep editing');

    expect(screen.getByDisplayValue('pasta with pesto')).toBeOnTheScreen();
  });

  it('is deleted by Record again', async () => {
    await pressButton('Record again');

    expect(await findHeading('What are you eating?')).toBeOnTheScreen();
    expect(await listDrafts(app.database)).toEqual([]);
  });
});

describe('a failure', () => {
  it('offers Manual when the microphone is refused', async () => {
    const { getPathname } = await launchSignedIn({ scenarios: { permissions: 'refused' } });

    await pressButton('Voice');
    await pressButton('Enter manually');

    expect(getPathname()).toBe('/manual');
  });

  it.each([
    ['server error', 'The server could not transcribe this'],
    ['no speech', 'No speech was heard'],
  ])('offers Manual after %s', async (transcription, title) => {
    const { getPathname } = await launchSignedIn({ scenarios: { transcription } });

    await recordMeal();
    expect(await findHeading(title)).toBeOnTheScreen();
    await pressButton('Enter manually');

    expect(getPathname()).toBe('/manual');
  });

  it('keeps an offline recording until it can be transcribed', async () => {
    const { services, setScenarios } = await launchSignedIn({ scenarios: { network: 'offline' } });
    await recordMeal();
    await pressButton('Back to Today');
    expect(await listMediaFiles(services)).toEqual([expect.stringMatching(/\.m4a$/)]);

    await act(async () => setScenarios({ network: 'real' }));
    await pressButton('Analyse');

    expect(await screen.findByDisplayValue(TRANSCRIPT)).toBeOnTheScreen();
  });
});
