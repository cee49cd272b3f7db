import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '../src/services/files';

/** A download in place of the share sheet. expo-file-system does not run in a browser. */
export const browserFiles: FileService = {
  async shareJsonFile(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickJsonFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const asset = assets?.[0];
    if (!asset?.file) return null;
    const { file, uri } = asset;
    return {
      name: file.name,
      sizeBytes: file.size,
      readText: () => file.text(),
      release: () => URL.revokeObjectURL(uri),
    };
  },
};
