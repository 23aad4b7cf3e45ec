import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';

import type { DocumentPicker } from '../documentPicker';

export const systemDocumentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      // No type filter: providers label audio inconsistently, and the server checks the content.
      const [file] = await pick({ mode: 'import' });
      return { uri: file.uri, name: file.name ?? 'Imported file', sizeBytes: file.size };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
