import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

interface BackupExclusionModule {
  excludeDirectoryAsync: (path: string) => Promise<void>;
}

/** Excludes `path` from iCloud backup. On Android the manifest excludes all of the app's data. */
export async function excludeDirectoryFromBackup(path: string): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await requireNativeModule<BackupExclusionModule>('BackupExclusion').excludeDirectoryAsync(path);
}
