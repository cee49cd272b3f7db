import type { AndroidManifest, XmlAttributes } from '../../../scripts/native/androidXml';
import { findAndroidPermissionErrors } from '../../../scripts/native/checks/findAndroidPermissionErrors';

function createManifest(...permissions: XmlAttributes[]): AndroidManifest {
  return { permissions, application: {}, activities: [] };
}

const cameraRequest = createManifest({ 'android:name': 'android.permission.CAMERA' });
const cameraRemoval = createManifest({ 'android:name': 'android.permission.CAMERA', 'tools:node': 'remove' });
const cameraError = 'Release permission "android.permission.CAMERA" is not in ALLOWED_PERMISSIONS';
const project = { libraryManifests: [], mainManifest: createManifest(), releaseManifest: undefined };

describe('findAndroidPermissionErrors', () => {
  it.each(['android.permission.VIBRATE', 'com.android.vending.BILLING'])('accepts %s', (name) => {
    const mainManifest = createManifest({ 'android:name': name });

    expect(findAndroidPermissionErrors({ ...project, mainManifest })).toEqual([]);
  });

  it('reports a permission in the main manifest', () => {
    expect(findAndroidPermissionErrors({ ...project, mainManifest: cameraRequest })).toEqual([cameraError]);
  });

  it('reports a permission in a library manifest', () => {
    expect(findAndroidPermissionErrors({ ...project, libraryManifests: [cameraRequest] })).toEqual([
      cameraError,
    ]);
  });

  it('accepts a library permission that the main manifest removes', () => {
    expect(
      findAndroidPermissionErrors({
        ...project,
        libraryManifests: [cameraRequest],
        mainManifest: cameraRemoval,
      }),
    ).toEqual([]);
  });

  it('accepts a permission that the release manifest removes', () => {
    expect(
      findAndroidPermissionErrors({
        ...project,
        mainManifest: cameraRequest,
        releaseManifest: cameraRemoval,
      }),
    ).toEqual([]);
  });

  it('reports a permission that only a lower-priority manifest removes', () => {
    expect(
      findAndroidPermissionErrors({
        ...project,
        mainManifest: cameraRemoval,
        releaseManifest: cameraRequest,
      }),
    ).toEqual([cameraError]);
  });
});
