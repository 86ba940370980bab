import type { ReactNode } from 'react';

import { Button, ListCard, ListRow, Sheet } from '@/design-system';
import { useCloseSheet } from '@/hooks/useCloseSheet';

const INSTRUCTIONS_BY_PRODUCT = {
  Dexcom: 'On the Clarity website, choose the export icon above a report, then the dates.',
  'FreeStyle Libre': 'On the LibreView website, open Glucose History and download glucose data.',
  Medtronic: 'On the CareLink website, open Reports and choose Data Export (CSV).',
  Glooko: 'On the website, export to CSV. Unzip it and import each cgm_data and bg_data file.',
  Tandem:
    'In Tandem Source, open Daily Timeline and export to CSV. Unzip it and import the CGM and BG files.',
  mySugr: 'In the app, open Reports and choose CSV as the file format.',
  Tidepool: 'On the website, export to Excel. Save the CGM and SMBG sheets as CSV.',
  Nightscout:
    'Open your site at /api/v1/entries.csv?count=30000&find[date][$gte]=1 and save the file.',
  'xDrip+': 'In Import / Export features, choose Export CSV (SiDiary format). Unzip it.',
  'Accu-Chek Mobile':
    'Set the meter to Reports mode, connect it to a computer and copy the CSV file from its Reports folder.',
  Contour: 'In the app, open My Care, then Reports, and choose CSV.',
  'Your own spreadsheet':
    'Give each row a date, a time and a glucose value. Save it as “CSV UTF-8”.',
};

export function ExportHelpSheet(): ReactNode {
  const closeSheet = useCloseSheet(false);
  return (
    <Sheet title="How to export" footer={<Button label="Done" onPress={closeSheet} />}>
      <ListCard>
        {Object.entries(INSTRUCTIONS_BY_PRODUCT).map(([product, instructions]) => (
          <ListRow key={product} titleVariant="label" title={product} subtitle={instructions} />
        ))}
      </ListCard>
    </Sheet>
  );
}
