import type { PickedDocument } from '@/services/device/types';

import { ImportError, type ImportErrorCode } from './ImportError';

const MAX_FILE_SIZE_BYTES = 50_000_000;
const SIGNATURE_LENGTH = 4;
const WORKBOOK_NAME_PATTERN = /\.(xls[xm]|ods|numbers)$/i;

const SIGNATURES: [prefix: string, code: ImportErrorCode][] = [
  ['PK\x03\x04', 'zip'],
  ['PK\x05\x06', 'zip'],
  ['\xd0\xcf\x11\xe0', 'workbook'],
  ['%PDF', 'pdf'],
];

/** Returns the text of `document`. Throws `ImportError` if it is too large or of another type. */
export async function readDocumentText(
  document: Omit<PickedDocument, 'deleteCopy'>,
): Promise<string> {
  if (document.sizeBytes > MAX_FILE_SIZE_BYTES) throw new ImportError('tooLarge');

  const signature = String.fromCharCode(...(await document.readBytes(0, SIGNATURE_LENGTH)));
  const code = SIGNATURES.find(([prefix]) => prefix === signature)?.[1];
  if (code) throw new ImportError(WORKBOOK_NAME_PATTERN.test(document.name) ? 'workbook' : code);

  // iOS rejects bytes that it cannot decode. Android replaces them with U+FFFD.
  return document.readText().catch(() => {
    throw new ImportError('notUtf8');
  });
}
