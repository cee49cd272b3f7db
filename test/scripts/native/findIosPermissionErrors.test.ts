import { findIosPermissionErrors } from '../../../scripts/native/checks/findIosPermissionErrors';

const xcodeProject = 'name = "[Expo Dev Launcher] Strip Local Network Keys for Release";';
const devLauncherPlist = { NSLocalNetworkUsageDescription: 'Expo Dev Launcher uses the local network.' };
const localNetworkError =
  'Info.plist key "NSLocalNetworkUsageDescription" is not in ALLOWED_USAGE_DESCRIPTIONS';

describe('findIosPermissionErrors', () => {
  it('accepts an Info.plist without usage descriptions', () => {
    expect(findIosPermissionErrors({ CFBundleVersion: '1' }, xcodeProject)).toEqual([]);
  });

  it('reports a usage description', () => {
    expect(findIosPermissionErrors({ NSCameraUsageDescription: 'Scans charts' }, xcodeProject)).toEqual([
      'Info.plist key "NSCameraUsageDescription" is not in ALLOWED_USAGE_DESCRIPTIONS',
    ]);
  });

  it("accepts the dev launcher's description, which a build phase deletes from release builds", () => {
    expect(findIosPermissionErrors(devLauncherPlist, xcodeProject)).toEqual([]);
  });

  it("reports the dev launcher's description when the build phase is absent", () => {
    expect(findIosPermissionErrors(devLauncherPlist, '')).toEqual([localNetworkError]);
  });

  it('reports a custom local network description', () => {
    expect(
      findIosPermissionErrors({ NSLocalNetworkUsageDescription: 'Finds simulators' }, xcodeProject),
    ).toEqual([localNetworkError]);
  });
});
