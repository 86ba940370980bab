import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentService } from '@/services/device/types';

function downloadFile(uri: string): void {
  const [href = '', fileName = ''] = uri.split('#');
  // A browser cannot print to a file unattended, so the preview's "PDF" is the report's HTML.
  Object.assign(document.createElement('a'), {
    href,
    download: fileName.replace(/\.pdf$/, '.html'),
  }).click();
}

/** Downloads the files that a phone would share or attach to an email. */
export const browserDocumentService: DocumentService = {
  async pickDocument() {
    const result = await getDocumentAsync({ base64: false });
    const file = result.assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readText: () => file.text(),
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      deleteCopy: () => undefined,
    };
  },
  shareFile: async (uri) => downloadFile(uri),
  isMailAvailable: async () => true,
  composeMail: async ({ attachmentUris }) => attachmentUris.forEach(downloadFile),
  printToPdf: async (html) => URL.createObjectURL(new Blob([html])),
};
