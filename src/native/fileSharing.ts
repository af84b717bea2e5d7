import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { FileSharing } from '../types/deviceAdapters';

export const fileSharing: FileSharing = {
  async shareFile({ name, mimeType, content }) {
    // Android's file provider covers the cache directory, not the documents directory.
    const filePath = `${CachesDirectoryPath}/${name}`;
    await writeFile(filePath, content, 'utf8');
    await Share.open({ url: `file://${filePath}`, type: mimeType, failOnCancel: false });
  },
};
