import { act, screen } from '@testing-library/react-native';

import { listDrafts } from '@/db/mealRepository';
import { parseAnalysisResult } from '@/services/api/analysisResult';
import { ServiceError } from '@/services/ServiceError';

import { advanceTime, describeMeal, fillField, pressButton } from '../support/actions';
import { findHeading, sendPhoto } from '../support/captureActions';
import { createTestServices } from '../support/createTestServices';
import { launchSignedIn } from '../support/renderApp';

const RICE = { name: 'Rice', portionG: 150, carbsPer100G: 28 };
const RICE_RESULT = parseAnalysisResult({ items: [RICE], confidence: 'high' });

/** Launches with one mock function, `analyze`, behind both analysis calls. */
async function launchWithAnalysis(implementation = async () => RICE_RESULT) {
  const analyze = jest.fn(implementation);
  const services = createTestServices({
    analysis: { analyzeText: analyze, analyzeImage: analyze },
  });
  return { ...(await launchSignedIn({ services })), analyze };
}

describe('a pending request', () => {
  let app;
  let response;

  beforeEach(async () => {
    response = Promise.withResolvers();
    app = await launchWithAnalysis(() => response.promise);
    await describeMeal('rice');
  });

  it.each(['Cancel', 'Close'])('is aborted by %s', async (buttonName) => {
    await pressButton(buttonName);

    const [, options] = app.analyze.mock.lastCall;
    expect(options.signal.aborted).toBe(true);
  });

  it.each([
    ['Cancel', '/analysis'],
    ['Close', '/'],
  ])('changes nothing when its response arrives after %s', async (buttonName, expectedPathname) => {
    await pressButton(buttonName);

    await act(async () => response.resolve(RICE_RESULT));
    await advanceTime(0);

    expect(app.getPathname()).toBe(expectedPathname);
    expect(await listDrafts(app.database)).toMatchObject([{ items: [], pendingAnalysis: 'text' }]);
  });

  it('keeps the description for Manual after Cancel', async () => {
    await pressButton('Cancel');
    await pressButton('Enter manually');

    expect(await screen.findByLabelText('Describe your meal')).toHaveDisplayValue('rice');
  });
});

describe('a response', () => {
  it('counts the items that were dropped as invalid', async () => {
    const items = [RICE, { ...RICE, carbsPer100G: 140 }, { name: 'Sauce' }];
    await launchWithAnalysis(async () => parseAnalysisResult({ items, confidence: 'high' }));

    await describeMeal('rice');

    expect(await screen.findByText(/Not counted: 2 foods/)).toBeOnTheScreen();
    expect(screen.getByText('Low confidence')).toBeOnTheScreen();
  });

  it('has low confidence when it states none', async () => {
    await launchWithAnalysis(async () => parseAnalysisResult({ items: [RICE] }));

    await sendPhoto();

    expect(await screen.findByText('Low confidence')).toBeOnTheScreen();
  });

  it('is an error when no item is valid', async () => {
    await launchWithAnalysis(async () => parseAnalysisResult({ items: [{ name: 'Rice' }] }));

    await describeMeal('rice');

    expect(await findHeading('Could not analyse, enter manually')).toBeOnTheScreen();
  });

  it('is reported when it cannot be stored', async () => {
    const { services } = await launchWithAnalysis(async () => {
      services.databaseFiles.failStatements(/insert into "meal_items"/);
      return RICE_RESULT;
    });

    await describeMeal('rice');

    expect(await findHeading('Could not save the result')).toBeOnTheScreen();
  });
});

describe('a failed request', () => {
  it.each([
    ['unreachable', 'Can’t reach the server', 'Retry'],
    ['service_unavailable', 'The server is not available', 'Retry'],
    ['rate_limited', 'Wait a minute, then try again', 'Retry'],
    ['photo_analysis_failed', 'The server could not analyse this', 'Retry'],
    ['photo_analysis_timeout', 'This took too long', 'Retry'],
    ['photo_analysis_unavailable', 'Photo analysis is not available', 'Describe the meal'],
    ['invalid_image', 'This photo could not be read', 'Describe the meal'],
    ['account_deleted', 'This account has been deleted', 'Enter manually'],
  ])('with the code %s says "%s" and offers %s', async (code, title, buttonName) => {
    await launchWithAnalysis(() => Promise.reject(new ServiceError(code)));

    await sendPhoto();

    expect(await findHeading(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
  });

  it('shows a timeout', async () => {
    await launchSignedIn({ scenarios: { analysis: 'timeout' } });
    await describeMeal('rice');

    await advanceTime(30_000);

    expect(await findHeading('This took too long')).toBeOnTheScreen();
  });

  it('is sent again by Retry', async () => {
    const { analyze } = await launchWithAnalysis();
    analyze.mockRejectedValueOnce(new ServiceError('internal_error'));
    await describeMeal('rice');

    await pressButton('Retry');

    expect(await screen.findByLabelText(/^Meal total: 42 g/)).toBeOnTheScreen();
  });

  it('is sent again with the new token after signing in', async () => {
    const { analyze } = await launchWithAnalysis();
    analyze.mockRejectedValueOnce(new ServiceError('token_expired'));
    await describeMeal('rice');

    await pressButton('Sign in again');
    await fillField('Password', 'a-long-password');
    await pressButton('Sign in');

    expect(await screen.findByLabelText(/^Meal total: 42 g/)).toBeOnTheScreen();
    expect(analyze.mock.calls.map(([, options]) => options.token)).toEqual(['token-1', 'token-2']);
  });

  it('is sent again when the network returns', async () => {
    const { setScenarios } = await launchSignedIn({ scenarios: { network: 'offline' } });
    await describeMeal('pasta');
    await findHeading('Analyse when back online');

    await act(async () => setScenarios({ network: 'real' }));

    expect(await screen.findByLabelText(/^Meal total: 68 g/)).toBeOnTheScreen();
  });
});
