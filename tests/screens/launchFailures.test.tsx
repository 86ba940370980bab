import { screen } from '@testing-library/react-native';

import { launchSignedOut, restartApp, submitCredentials } from '../support/accountActions';
import { pressButton } from '../support/actions';
import { buildTestMeal } from '../support/builders';
import { TEST_SESSION } from '../support/fakeAuthService';
import { launchSignedIn } from '../support/renderApp';

/** React logs each error that a boundary catches. */
function suppressErrorLogs() {
  let errorSpy;
  beforeEach(() => {
    errorSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });
  afterEach(() => errorSpy.mockRestore());
}

describe('when the keychain cannot be read', () => {
  beforeEach(async () => {
    const app = await launchSignedIn({ meals: [buildTestMeal()] });
    jest.spyOn(app.services.secureStorage, 'getItem').mockImplementation(() => {
      throw new Error('Could not decrypt the value');
    });
    await restartApp(app);
  });

  it('shows Sign-in', async () => {
    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });

  it('opens the same diary after signing in', async () => {
    await submitCredentials(TEST_SESSION.email);

    expect(await screen.findByLabelText('Carbs today: 42 g')).toBeOnTheScreen();
  });
});

describe('when the disk fails during a migration', () => {
  let databaseFiles;

  suppressErrorLogs();
  beforeEach(async () => {
    ({ databaseFiles } = (await launchSignedOut()).services);
    databaseFiles.failStatements(/^CREATE TABLE `meals`/);
    await submitCredentials(TEST_SESSION.email);
  });

  it('tells the user', async () => {
    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  it('completes the migration on Try again', async () => {
    databaseFiles.failStatements(null);

    await pressButton('Try again');

    expect(await screen.findByText('No meals yet today')).toBeOnTheScreen();
  });
});

describe('when the diary cannot be read', () => {
  let databaseFiles;

  suppressErrorLogs();
  beforeEach(async () => {
    const app = await launchSignedIn({ meals: [buildTestMeal()] });
    ({ databaseFiles } = app.services);
    databaseFiles.failStatements(/from "meals"/);
    await restartApp(app);
    await screen.findByText('Something went wrong');
  });

  it('shows no total', () => {
    expect(screen.queryByText('Carbs today')).not.toBeOnTheScreen();
  });

  it('recovers on Try again', async () => {
    databaseFiles.failStatements(null);

    await pressButton('Try again');

    expect(await screen.findByLabelText('Carbs today: 42 g')).toBeOnTheScreen();
  });
});
