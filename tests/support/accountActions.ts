import { screen } from '@testing-library/react-native';

import { storePreferences } from '@/providers/preferences';

import { fillField, pressButton, pressDialogButton } from './actions';
import { createTestServices } from './createTestServices';
import { launchApp, launchSignedIn } from './renderApp';

/** Starts the app on Sign-in. */
export async function launchSignedOut() {
  const services = createTestServices();
  await storePreferences(services.preferenceStorage, {
    disclaimerAcceptedAt: '2027-01-01T00:00:00.000Z',
  });
  return launchApp({ services });
}

/** Starts the app signed in, and opens Settings. */
export async function launchSettings(options) {
  const app = await launchSignedIn(options);
  await pressButton('Settings');
  await screen.findByText('Glucose unit');
  return app;
}

export async function restartApp({ services, unmount }) {
  await unmount();
  return launchApp({ services });
}

export async function submitCredentials(email, password = 'a-long-password', button = 'Sign in') {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton(button);
}

export async function signOut() {
  await pressButton('Sign out');
  await pressDialogButton('Sign out');
  await screen.findByText('Welcome back');
}

/** Opens the deletion screen `title` from Settings and confirms it. */
export async function confirmDeletion(title) {
  await pressButton(title);
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton(title);
}
