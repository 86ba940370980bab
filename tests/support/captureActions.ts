import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime, pressButton } from './actions';

export const BARCODE = '3017620422003';
export const MEDIA_DIRECTORY = 'accounts/user/media';

export function listMediaFiles(services) {
  return services.persistentFiles.listFiles(MEDIA_DIRECTORY);
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

export async function takePhoto() {
  await pressButton('Photo');
  await pressButton('Take photo');
}

export async function sendPhoto() {
  await takePhoto();
  await pressButton('Send');
}

/** Holds a barcode in front of the open camera. */
export async function showBarcode(digits = BARCODE) {
  await fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { digits, isUpcE: false });
  await advanceTime(0);
}

export async function scanBarcode(digits = BARCODE) {
  await pressButton('Scan');
  await showBarcode(digits);
}

/** Presses the record button, and releases it after `durationMs`. */
export async function pressRecordButton(durationMs) {
  const button = await screen.findByRole('button', { name: /^(Record|Stop recording)$/ });
  await fireEvent(button, 'pressIn');
  await advanceTime(durationMs);
  await fireEvent(button, 'pressOut');
  await advanceTime(0);
}

export async function recordMeal() {
  await pressButton('Voice');
  await pressRecordButton(3000);
}

/** Calls the listeners that are still subscribed to React Native's `AppState` mock. */
export async function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    ([eventName], index) =>
      eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(appState)));
  await advanceTime(0);
}
