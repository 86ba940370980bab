import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentService, PickedDocument } from './types';

const A4_SIZE_POINTS = { width: 595, height: 842 };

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
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS });
    return uri;
  },
};
