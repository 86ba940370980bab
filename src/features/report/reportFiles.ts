import { formatIsoDate } from '@/domain/dates';
import { getLastDay } from '@/features/period/period';
import { getAccountDirectory } from '@/providers/diary';
import type { DeviceServices } from '@/services/device/types';

import { buildReportHtml } from './pdf/reportHtml';
import type { Report } from './report';
import { buildReportCsv } from './reportCsv';
import { buildReportSummary } from './reportSummary';

/** Each format is also its file extension. */
export const REPORT_FORMATS = ['pdf', 'csv', 'txt'] as const;

export type ReportFormat = (typeof REPORT_FORMATS)[number];

export const MIME_TYPES: Record<ReportFormat, string> = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  txt: 'text/plain',
};

/** Without it, Excel and some text viewers read UTF-8 in a legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

function getFileName({ range }: Report, format: ReportFormat): string {
  const firstDate = formatIsoDate(range.start);
  const lastDate = formatIsoDate(getLastDay(range));
  return `farro-report-${firstDate}-to-${lastDate}.${format}`;
}

/**
 * Writes `report` in `format`, in place of the account's previous file of that format, and returns
 * its URI. Files of other formats stay, because another app may still be reading them.
 */
export async function writeReportFile(
  { cacheFiles, documents }: Pick<DeviceServices, 'cacheFiles' | 'documents'>,
  userId: string,
  report: Report,
  format: ReportFormat,
): Promise<string> {
  const directory = `${getAccountDirectory(userId)}/reports`;
  for (const previousPath of await cacheFiles.listFiles(directory)) {
    if (previousPath.endsWith(`.${format}`)) await cacheFiles.deleteFile(previousPath);
  }

  const path = `${directory}/${getFileName(report, format)}`;
  if (format === 'pdf') {
    await cacheFiles.moveFile(await documents.printToPdf(buildReportHtml(report)), path);
  } else {
    const text = format === 'csv' ? buildReportCsv(report) : buildReportSummary(report);
    await cacheFiles.writeFile(path, BYTE_ORDER_MARK + text);
  }
  return cacheFiles.getUri(path);
}
