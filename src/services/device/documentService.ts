import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PDF_PAGE } from './pdfPage';
import type { DocumentService, PickedDocument } from './types';

function createPickedDocument(name: string, file: File): PickedDocument {
  return {
    name,
    sizeBytes: file.size,
    readText: () => file.text(),
    async readBytes(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    deleteCopy() {
      if (file.exists) file.delete();
    },
  };
}

export const documentService: DocumentService = {
  async pickDocument() {
    // There is no type filter, because Android's file providers disagree on the type of a CSV file.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    return asset ? createPickedDocument(asset.name, new File(asset.uri)) : null;
  },
  shareFile: async (uri, mimeType) => {
    await shareAsync(uri, { mimeType });
  },
  isMailAvailable: isAvailableAsync,
  async composeMail({ subject, body, attachmentUris }) {
    await composeAsync({ subject, body, attachments: attachmentUris });
  },
  async printToPdf(html) {
    const { width, height, margin } = PDF_PAGE;
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android's WebView would otherwise apply the system's font scale, which overflows the page.
      textZoom: 100,
    });
    return uri;
  },
};
