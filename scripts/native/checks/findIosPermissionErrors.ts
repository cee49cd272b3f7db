import type { PropertyList } from '../readIosProject';

const ALLOWED_USAGE_DESCRIPTIONS: string[] = [];

const DEV_LAUNCHER_BUILD_PHASE = '[Expo Dev Launcher] Strip Local Network Keys for Release';

/** expo-dev-launcher's build phase deletes this key from release builds, but only with its default text. */
function isDebugOnly(key: string, description: unknown, xcodeProject: string): boolean {
  return (
    key === 'NSLocalNetworkUsageDescription' &&
    String(description).includes('Expo Dev Launcher') &&
    xcodeProject.includes(DEV_LAUNCHER_BUILD_PHASE)
  );
}

export function findIosPermissionErrors(infoPlist: PropertyList, xcodeProject: string): string[] {
  return Object.keys(infoPlist)
    .filter((key) => key.includes('UsageDescription') && !ALLOWED_USAGE_DESCRIPTIONS.includes(key))
    .filter((key) => !isDebugOnly(key, infoPlist[key], xcodeProject))
    .map((key) => `Info.plist key "${key}" is not in ALLOWED_USAGE_DESCRIPTIONS`);
}
