import type { FileSharing } from '../../src/types/deviceAdapters';

/** Downloads the file. */
export const fileSharing: FileSharing = {
  shareFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new File([content], name, { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    return Promise.resolve();
  },
};
