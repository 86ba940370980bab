import { AccessibilityInfo } from 'react-native';

import { advanceTime, changePortion, fillField, pressButton } from '../support/actions';
import { openReview } from '../support/openReview';

/** Returns what the screen reader is asked to speak during the next second. */
async function collectAnnouncements() {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await advanceTime(1000);
  return announce.mock.calls.flat();
}

async function openItemSheet() {
  await openReview();
  await pressButton(/^Rice/);
}

it('announces a field error and the total in one message', async () => {
  await openItemSheet();

  await fillField('Portion weight', '9000');

  expect(await collectAnnouncements()).toEqual(['Enter 0 to 5000\n– g carbs']);
});

it('announces only the last total while the user types', async () => {
  await openItemSheet();

  await fillField('Portion weight', '10');
  await fillField('Portion weight', '100');

  expect(await collectAnnouncements()).toEqual(['28 g carbs']);
});

it('announces nothing from the screen under Review', async () => {
  await openReview();

  expect(await collectAnnouncements()).toEqual([]);
});

it('announces a warning', async () => {
  await openReview({ unrecognizedPhrases: ['zorblax'] });

  expect(await collectAnnouncements()).toEqual([expect.stringContaining('zorblax')]);
});

it('does not repeat a warning after a sheet closes', async () => {
  await openReview({ unrecognizedPhrases: ['zorblax'] });
  await collectAnnouncements();

  await changePortion('Rice', '100');

  expect(await collectAnnouncements()).toEqual(['28 g carbs']);
});
