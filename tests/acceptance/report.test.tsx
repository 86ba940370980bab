import { waitFor } from '@testing-library/react-native';

import { FULL_DISCLAIMER } from '@/domain/disclaimer';

import { pressButton } from '../support/actions';
import { buildTestMeal, buildTestReading } from '../support/builders';
import { launchSignedIn } from '../support/renderApp';
import { parseCsvRows, readCachedText } from '../support/reports';

describe('acceptance check 12: share report', () => {
  it('opens the mail composer with a CSV, and a summary that has the disclaimer', async () => {
    const { services } = await launchSignedIn({
      meals: [buildTestMeal()],
      readings: [buildTestReading()],
      scenarios: { network: 'offline' },
    });
    const { composeMail } = services.documents;

    await pressButton('Share report');
    await pressButton('Email report');

    await waitFor(() => expect(composeMail).toHaveBeenCalledTimes(1));
    const [{ attachmentUris }] = composeMail.mock.lastCall;
    const readAttachment = (extension) =>
      readCachedText(
        services,
        attachmentUris.find((uri) => uri.endsWith(extension)),
      );
    expect(parseCsvRows(await readAttachment('.csv'))).toMatchObject([
      { record_type: 'notice' },
      { record_type: 'meal', final_carbs_g: '42' },
      { record_type: 'food', name: 'Rice' },
      { record_type: 'glucose', glucose_mg_dl: '100' },
    ]);
    expect(await readAttachment('.txt')).toContain(FULL_DISCLAIMER);
  });
});
