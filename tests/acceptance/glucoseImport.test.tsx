import { screen } from '@testing-library/react-native';

import { confirmImport, listStoredReadings, openPreview } from '../support/glucoseImportActions';

describe('acceptance check 10: CSV import', () => {
  it('imports 8 of 10 rows, and skips the invalid value and the duplicate', async () => {
    const app = await openPreview(`timestamp,value
2027-01-07 07:00,101
2027-01-07 08:00,145
2027-01-07 09:00,132
2027-01-07 09:00,132
2027-01-07 10:00,abc
2027-01-07 11:00,98
2027-01-07 12:00,87
2027-01-07 13:00,160
2027-01-07 14:00,151
2027-01-07 15:00,120`);

    await confirmImport();

    expect(screen.getByText('8 imported, 2 skipped')).toBeOnTheScreen();
    expect(screen.getByLabelText('Value cannot be read: 1. Such as “abc”')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Duplicate: 1\./)).toBeOnTheScreen();
    expect(await listStoredReadings(app)).toHaveLength(8);
  });
});
