import { fireEvent, screen } from '@testing-library/react-native';

import { ServiceError } from '@/services/ServiceError';

import {
  launchSettings,
  launchSignedOut,
  restartApp,
  signOut,
  submitCredentials,
} from '../support/accountActions';
import { advanceTime, pressButton, pressDialogButton, selectOption } from '../support/actions';
import { buildTestMeal, buildTestReading } from '../support/builders';

describe('signing in', () => {
  it('sends the trimmed email and opens Today', async () => {
    const { services } = await launchSignedOut();

    await submitCredentials(' ann@example.com ', ' secret ');

    expect(await screen.findByText('No meals yet today')).toBeOnTheScreen();
    expect(services.auth.signIn).toHaveBeenCalledWith({
      email: 'ann@example.com',
      password: ' secret ',
    });
  });

  it.each([
    ['ann', 'secret', 'Enter an email address, such as name@example.com'],
    ['ann@example.com', '', 'Enter your password'],
  ])('does not send the email "%s" with the password "%s"', async (email, password, message) => {
    const { services } = await launchSignedOut();

    await submitCredentials(email, password);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(services.auth.signIn).not.toHaveBeenCalled();
  });

  it.each([
    ['unreachable', 'Can’t reach the server. Check your connection.'],
    ['invalid_credentials', 'That email and password don’t match.'],
    ['internal_error', 'Something went wrong. Try again in a moment.'],
  ])('explains the error %s', async (code, message) => {
    const { services } = await launchSignedOut();
    services.auth.signIn.mockRejectedValue(new ServiceError(code));

    await submitCredentials('ann@example.com');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('says how long to wait after too many attempts', async () => {
    const message = 'Too many attempts. Try again in 15 minutes.';
    const { services } = await launchSignedOut();
    services.auth.signIn.mockRejectedValue(new ServiceError('rate_limited', message));

    await submitCredentials('ann@example.com');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('succeeds on Retry with the fields as they were', async () => {
    const { services } = await launchSignedOut();
    services.auth.signIn.mockRejectedValueOnce(new ServiceError('unreachable'));
    await submitCredentials('ann@example.com');

    await pressButton('Retry');

    expect(await screen.findByText('Carbs today')).toBeOnTheScreen();
  });

  it('ignores the return key while a request is pending', async () => {
    const { services } = await launchSignedOut();
    services.auth.signIn.mockReturnValue(new Promise(() => undefined));
    await submitCredentials('ann@example.com');

    await fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await advanceTime(0);

    expect(services.auth.signIn).toHaveBeenCalledTimes(1);
  });

  it('keeps the session after a restart', async () => {
    const app = await launchSignedOut();
    await submitCredentials('ann@example.com');
    await screen.findByText('Carbs today');

    await restartApp(app);

    expect(await screen.findByText('Carbs today')).toBeOnTheScreen();
  });
});

describe('creating an account', () => {
  async function submitSignUp(password) {
    await selectOption('Create account');
    await submitCredentials('ann@example.com', password, 'Create account');
  }

  it('opens an empty diary', async () => {
    const { services } = await launchSignedOut();

    await submitSignUp('12345678');

    expect(await screen.findByText('No meals yet today')).toBeOnTheScreen();
    expect(services.auth.signUp).toHaveBeenCalledTimes(1);
  });

  it('does not send a password of 7 characters', async () => {
    const { services } = await launchSignedOut();

    await submitSignUp('1234567');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Use 8 to 128 characters/);
    expect(services.auth.signUp).not.toHaveBeenCalled();
  });

  it('says when the email already has an account', async () => {
    const { services } = await launchSignedOut();
    services.auth.signUp.mockRejectedValue(new ServiceError('email_taken'));

    await submitSignUp('12345678');

    expect(await screen.findByText(/already an account for this email/)).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const { services } = await launchSettings();

    await signOut();

    expect(services.auth.signOut).toHaveBeenCalledWith('token-1');
  });

  it('works offline and lasts after a restart', async () => {
    const app = await launchSettings();
    app.services.auth.signOut.mockRejectedValue(new ServiceError('unreachable'));

    await signOut();
    await restartApp(app);

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });

  it('offers an export first', async () => {
    await launchSettings();

    await pressButton('Sign out');
    await pressDialogButton('Export first');

    expect(await screen.findByRole('button', { name: 'Export' })).toBeOnTheScreen();
  });

  it('keeps the diary for the next sign-in', async () => {
    await launchSettings({ meals: [buildTestMeal()] });
    await signOut();

    await submitCredentials('user@example.com');

    expect(await screen.findByLabelText('Carbs today: 42 g')).toBeOnTheScreen();
  });

  it('shows a second account nothing of the first', async () => {
    await launchSettings({
      meals: [buildTestMeal()],
      readings: [buildTestReading({ valueMgDl: 234 })],
    });
    await signOut();

    await submitCredentials('ann@example.com');

    expect(await screen.findByLabelText('Carbs today: 0 g')).toBeOnTheScreen();
    expect(screen.queryAllByText(/Rice|234|user@/, { includeHiddenElements: true })).toEqual([]);
  });
});
