import { screen } from '@testing-library/react-native';

import { loadSession } from '@/providers/session';
import { ServiceError } from '@/services/ServiceError';

import { launchSettings, launchSignedOut } from '../support/accountActions';
import { fillField, pressButton, pressDialogButton } from '../support/actions';

const PASSWORDS = { currentPassword: 'old-password', newPassword: 'new-password' };

async function submitPasswordChange() {
  await pressButton('Change password');
  await fillField('Current password', PASSWORDS.currentPassword);
  await fillField('New password', PASSWORDS.newPassword);
  await pressButton('Change password');
}

async function submitCode(code) {
  await fillField('6-digit code', code);
  await fillField('New password', PASSWORDS.newPassword);
  await pressButton('Set new password');
}

describe('changing the password', () => {
  it('sends both passwords with the token', async () => {
    const { services } = await launchSettings();

    await submitPasswordChange();

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
    expect(services.auth.changePassword).toHaveBeenCalledWith(PASSWORDS, 'token-1');
  });

  it('says when the current password is incorrect', async () => {
    const { services } = await launchSettings();
    services.auth.changePassword.mockRejectedValue(new ServiceError('incorrect_password'));

    await submitPasswordChange();

    expect(await screen.findByText('That is not your current password.')).toBeOnTheScreen();
  });

  it('keeps the form while an expired token is replaced', async () => {
    const { services } = await launchSettings();
    services.auth.changePassword.mockRejectedValueOnce(new ServiceError('token_expired'));
    await submitPasswordChange();

    await fillField('Password', PASSWORDS.currentPassword);
    await pressButton('Sign in');
    await pressButton('Change password');

    expect(services.auth.changePassword).toHaveBeenLastCalledWith(PASSWORDS, 'token-2');
  });
});

describe('resetting a forgotten password', () => {
  async function requestCode() {
    const app = await launchSignedOut();
    await fillField('Email', 'ann+farro@example.com');
    await pressButton('Forgot password?');
    await pressButton('Send code');
    return app;
  }

  it('requests a code for the email typed on Sign-in', async () => {
    const { services } = await requestCode();

    expect(services.auth.requestPasswordReset).toHaveBeenCalledWith('ann+farro@example.com');
  });

  it('signs in with a code that was pasted with spaces', async () => {
    const { services } = await requestCode();

    await submitCode(' 012 345 ');

    expect(await screen.findByText('Carbs today')).toBeOnTheScreen();
    expect(services.auth.confirmPasswordReset).toHaveBeenCalledWith({
      email: 'ann+farro@example.com',
      code: '012345',
      newPassword: 'new-password',
    });
  });

  it('does not send a code of 5 digits', async () => {
    const { services } = await requestCode();

    await submitCode('12345');

    expect(await screen.findByText('Enter the 6 digits from the email')).toBeOnTheScreen();
    expect(services.auth.confirmPasswordReset).not.toHaveBeenCalled();
  });

  it('says when the server rejects the code', async () => {
    const { services } = await requestCode();
    services.auth.confirmPasswordReset.mockRejectedValue(new ServiceError('invalid_reset_code'));

    await submitCode('123456');

    expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  });

  it('clears the old code when a new one is sent', async () => {
    const { services } = await requestCode();
    await fillField('6-digit code', '123456');

    await pressButton('Send a new code');
    await pressDialogButton('OK');

    expect(services.auth.requestPasswordReset).toHaveBeenCalledTimes(2);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('confirms a reset that was started from Change password', async () => {
    await launchSettings();
    await pressButton('Change password');
    await pressButton('Forgot password?');
    await pressButton('Send code');

    await submitCode('123456');

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });

  it('returns to the interrupted screen after an expired session', async () => {
    const { services, getPathname } = await launchSettings();
    services.auth.changePassword.mockRejectedValue(new ServiceError('token_expired'));
    await submitPasswordChange();

    await pressButton('Forgot password?');
    await pressButton('Send code');
    await submitCode('123456');

    expect(loadSession(services.secureStorage).token).toBe('token-2');
    expect(getPathname()).toBe('/settings/password');
  });
});
