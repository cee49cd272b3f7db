import type { AndroidManifest, DataExtractionRules } from '../androidXml';

// Not imported from the config plugin, so that a domain deleted there fails this check.
const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

function findSectionErrors(rules: DataExtractionRules, section: keyof DataExtractionRules): string[] {
  const excludedDomains = rules[section].filter((rule) => rule.path === '.').map((rule) => rule.domain);
  return STORAGE_DOMAINS.filter((domain) => !excludedDomains.includes(domain)).map(
    (domain) => `<${section}> does not exclude all of domain "${domain}"`,
  );
}

export function findAndroidBackupErrors(
  manifest: AndroidManifest,
  rules: DataExtractionRules | undefined,
): string[] {
  const errors: string[] = [];

  const allowBackup = manifest.application['android:allowBackup'] ?? 'true';
  if (allowBackup !== 'false') errors.push(`android:allowBackup is "${allowBackup}", expected "false"`);

  if (rules) {
    errors.push(...findSectionErrors(rules, 'cloud-backup'), ...findSectionErrors(rules, 'device-transfer'));
  } else {
    errors.push('android:dataExtractionRules is missing, so device transfer is enabled');
  }
  return errors;
}
