import { screen } from '@testing-library/react-native';

import { getAccountDirectory } from '@/providers/diary';

import {
  advanceTime,
  fillField,
  goBack,
  pressButton,
  pressDialogButton,
  selectOption,
  toggleCheckbox,
} from '../support/actions';
import { buildTestMeal } from '../support/builders';
import { TEST_SESSION } from '../support/fakeAuthService';
import { buildReadingAt } from '../support/glucose';
import { launchSignedIn } from '../support/renderApp';
import { buildLowTreatment, readCachedText } from '../support/reports';

const REPORT_DIRECTORY = `${getAccountDirectory(TEST_SESSION.user.id)}/reports`;
const WEEK_URI = `file:///cache/${REPORT_DIRECTORY}/farro-report-2027-01-02-to-2027-01-08`;
const PRINT_DURATION_MS = 1000;

async function openReport(content = {}) {
  const { services } = await launchSignedIn({
    meals: [buildTestMeal({ eatenAt: '2027-01-07T12:00' }), buildLowTreatment('2027-01-08T09:00')],
    readings: [buildReadingAt('08:55', 60), buildReadingAt('12:00', 138)],
    ...content,
  });
  await pressButton('Share report');
  await screen.findByRole('checkbox', { name: /readings$/ });
  return services;
}

function delayPrinting({ printToPdf }) {
  printToPdf.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, PRINT_DURATION_MS, 'file:///report.pdf')),
  );
}

describe('the preview', () => {
  it('counts low treatments apart from meals', async () => {
    await openReport();

    expect(screen.getByText('1 meal and 1 low treatment on 2 days')).toBeOnTheScreen();
  });

  it('shows the glucose figures in the unit of the profile', async () => {
    await openReport({ profile: { glucoseUnit: 'mmol/L' } });

    expect(screen.getByText('5.5')).toBeOnTheScreen();
    expect(screen.getByText('3.9–10.0')).toBeOnTheScreen();
  });

  it('says that an empty period has nothing to email', async () => {
    await openReport({ meals: [], readings: [] });

    expect(screen.getByText(/^There are no meals or readings in this period/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Email report' })).toBeDisabled();
  });

  it('asks for at least one section', async () => {
    await openReport();

    await toggleCheckbox(/^Meals/);
    await toggleCheckbox(/^Glucose/);

    expect(screen.getByText('Choose meals, glucose or both.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Email report' })).toBeDisabled();
  });

  it('refuses a period of 367 days', async () => {
    await openReport();

    await selectOption('Custom');
    await fillField('First day', '2026-01-07T00:00');

    expect(await screen.findByText(/^A report covers at most 366 days/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Email report' })).toBeDisabled();
  });
});

describe('emailing', () => {
  it('attaches the PDF, the CSV and the text summary', async () => {
    const { documents } = await openReport();

    await pressButton('Email report');

    expect(documents.composeMail).toHaveBeenCalledWith({
      subject: 'Meal and glucose report, 2 Jan to 8 Jan 2027',
      body: expect.stringContaining('Estimate – please verify'),
      attachmentUris: [`${WEEK_URI}.pdf`, `${WEEK_URI}.csv`, `${WEEK_URI}.txt`],
    });
  });

  it('uses the selected period and sections', async () => {
    const { documents } = await openReport();

    await selectOption('14 days');
    await toggleCheckbox(/^Meals/);
    await pressButton('Email report');

    expect(documents.composeMail).toHaveBeenCalledWith(
      expect.objectContaining({ subject: 'Glucose report, 26 Dec 2026 to 8 Jan 2027' }),
    );
  });

  it('replaces the files of the previous report', async () => {
    const { cacheFiles } = await openReport();
    await pressButton('Email report');

    await selectOption('14 days');
    await pressButton('Email report');

    expect(await cacheFiles.listFiles(REPORT_DIRECTORY)).toEqual(
      Array(3).fill(expect.stringContaining('2026-12-26-to-2027-01-08')),
    );
  });

  it('does not open the composer after the user has left the screen', async () => {
    const { documents } = await openReport();
    delayPrinting(documents);

    await pressButton('Email report');
    await goBack();
    await advanceTime(PRINT_DURATION_MS);

    expect(documents.printToPdf).toHaveBeenCalled();
    expect(documents.composeMail).not.toHaveBeenCalled();
  });

  it('shows a failure and allows another attempt', async () => {
    const { documents } = await openReport();
    documents.printToPdf.mockRejectedValueOnce(new Error('No space left on device'));

    await pressButton('Email report');
    expect(await screen.findByText('Could not share the report')).toBeOnTheScreen();
    await pressDialogButton('OK');
    await pressButton('Email report');

    expect(documents.composeMail).toHaveBeenCalledTimes(1);
  });
});

describe('saving files', () => {
  it('is offered when there is no mail account', async () => {
    const { documents } = await openReport();
    documents.isMailAvailable.mockResolvedValue(false);

    await pressButton('Email report');
    await pressDialogButton('Save files');
    for (const label of ['PDF', 'CSV', 'Text']) await pressButton(label);

    expect(documents.shareFile.mock.calls).toEqual([
      [`${WEEK_URI}.pdf`, 'application/pdf'],
      [`${WEEK_URI}.csv`, 'text/csv'],
      [`${WEEK_URI}.txt`, 'text/plain'],
    ]);
  });

  it('starts the CSV with a byte order mark', async () => {
    const services = await openReport();

    await pressButton('Save files instead');
    await pressButton('CSV');

    expect(await readCachedText(services, `${WEEK_URI}.csv`)).toMatch(/^\ufeffrecord_type,/);
  });

  it('ignores a second file while the first is being prepared', async () => {
    const { documents } = await openReport();
    delayPrinting(documents);

    await pressButton('Save files instead');
    await pressButton('PDF');
    await pressButton('CSV');
    await advanceTime(PRINT_DURATION_MS);

    expect(documents.shareFile.mock.calls).toEqual([[`${WEEK_URI}.pdf`, 'application/pdf']]);
  });
});
