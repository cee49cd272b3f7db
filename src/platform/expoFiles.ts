import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService } from '../services/files';

const JSON_TYPE = 'application/json';
// Mail and cloud storage apps often give a JSON file one of the generic types.
const PICKED_TYPES = [JSON_TYPE, 'text/plain', 'application/octet-stream'];

export const expoFiles: FileService = {
  async shareJsonFile(fileName, json) {
    const directory = new Directory(Paths.cache, 'shared-files');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, fileName);
    try {
      await file.write(json);
      await shareAsync(file.uri, { mimeType: JSON_TYPE, UTI: 'public.json' });
    } finally {
      // On Android the receiving app can still be reading after the sheet closes, so the next call deletes the file.
      if (Platform.OS === 'ios') directory.delete();
    }
  },

  async pickJsonFile() {
    const { assets } = await getDocumentAsync({ type: PICKED_TYPES, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: copy.size,
      readText: () => copy.text(),
      release: () => copy.delete(),
    };
  },
};
