import type { AndroidManifest } from '../androidXml';

/** The configurations that change when a game controller connects. */
const CONTROLLER_CONFIG_CHANGES = ['keyboard', 'keyboardHidden', 'navigation'];

export function findConfigChangeErrors({ activities }: Pick<AndroidManifest, 'activities'>): string[] {
  const mainActivity = activities.find((activity) => activity['android:name'] === '.MainActivity');
  const configChanges = mainActivity?.['android:configChanges']?.split('|') ?? [];
  return CONTROLLER_CONFIG_CHANGES.filter((name) => !configChanges.includes(name)).map(
    (name) => `MainActivity's android:configChanges lacks "${name}"`,
  );
}
