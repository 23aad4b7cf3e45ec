import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from 'react-native-fs';
import Share from 'react-native-share';

import type { ShareSheet } from '../shareSheet';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

/** The path separator, and the characters that react-native-fs parses as URI syntax on Android. */
const RESERVED_CHARACTERS = /[/#?%]/g;

export const systemShareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareFile({ fileName, mimeType, content }) {
    // The receiving app reads the file after the sheet closes, so the next export deletes it.
    if (await exists(EXPORT_DIRECTORY)) await unlink(EXPORT_DIRECTORY);
    await mkdir(EXPORT_DIRECTORY);

    const path = `${EXPORT_DIRECTORY}/${fileName.replace(RESERVED_CHARACTERS, '_')}`;
    await writeFile(path, content, 'utf8');
    await Share.open({ url: encodeURI(`file://${path}`), type: mimeType, failOnCancel: false });
  },
};
