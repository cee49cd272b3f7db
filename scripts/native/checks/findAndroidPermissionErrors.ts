import type { AndroidManifest } from '../androidXml';
import type { AndroidProject } from '../readAndroidProject';

const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

/** `manifests` is in ascending merge priority: a removal applies only to the manifests before it. */
function mergePermissions(manifests: AndroidManifest[]): string[] {
  const names = new Set<string>();
  for (const permission of manifests.flatMap((manifest) => manifest.permissions)) {
    const name = permission['android:name'] ?? '';
    if (permission['tools:node'] === 'remove') names.delete(name);
    else names.add(name);
  }
  return [...names];
}

export function findAndroidPermissionErrors({
  libraryManifests,
  mainManifest,
  releaseManifest,
}: Omit<AndroidProject, 'dataExtractionRules'>): string[] {
  const appManifests = releaseManifest ? [mainManifest, releaseManifest] : [mainManifest];
  return mergePermissions([...libraryManifests, ...appManifests])
    .filter((name) => !ALLOWED_PERMISSIONS.includes(name))
    .map((name) => `Release permission "${name}" is not in ALLOWED_PERMISSIONS`);
}
