import type { PropertyList } from '../readIosProject';

const REQUIRED_EMPTY_ARRAY_KEYS = ['NSPrivacyTrackingDomains', 'NSPrivacyCollectedDataTypes'];

function isEmptyArray(value: unknown): boolean {
  return Array.isArray(value) && value.length === 0;
}

export function findPrivacyManifestErrors(manifest: PropertyList | undefined): string[] {
  if (!manifest) return ['PrivacyInfo.xcprivacy is missing'];

  const errors = REQUIRED_EMPTY_ARRAY_KEYS.filter((key) => !isEmptyArray(manifest[key])).map(
    (key) => `${key} is ${JSON.stringify(manifest[key])}, expected []`,
  );
  if (manifest.NSPrivacyTracking !== false) {
    errors.push(`NSPrivacyTracking is ${JSON.stringify(manifest.NSPrivacyTracking)}, expected false`);
  }
  return errors;
}
