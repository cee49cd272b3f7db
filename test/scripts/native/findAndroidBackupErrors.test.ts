import { findAndroidBackupErrors } from '../../../scripts/native/checks/findAndroidBackupErrors';

const exclusions = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
].map((domain) => ({ domain, path: '.' }));
const exclusionsWithoutFileDomain = exclusions.filter(({ domain }) => domain !== 'file');

const rules = { 'cloud-backup': exclusions, 'device-transfer': exclusions };
const manifest = { permissions: [], application: { 'android:allowBackup': 'false' } };

describe('findAndroidBackupErrors', () => {
  it('accepts allowBackup false with every domain excluded', () => {
    expect(findAndroidBackupErrors(manifest, rules)).toEqual([]);
  });

  it('reports allowBackup true', () => {
    expect(
      findAndroidBackupErrors({ ...manifest, application: { 'android:allowBackup': 'true' } }, rules),
    ).toEqual(['android:allowBackup is "true", expected "false"']);
  });

  it('reports an absent allowBackup, which defaults to true', () => {
    expect(findAndroidBackupErrors({ ...manifest, application: {} }, rules)).toEqual([
      'android:allowBackup is "true", expected "false"',
    ]);
  });

  it('reports absent data extraction rules', () => {
    expect(findAndroidBackupErrors(manifest, undefined)).toEqual([
      'android:dataExtractionRules is missing, so device transfer is enabled',
    ]);
  });

  it.each(['cloud-backup', 'device-transfer'])('reports a domain that %s does not exclude', (section) => {
    expect(findAndroidBackupErrors(manifest, { ...rules, [section]: exclusionsWithoutFileDomain })).toEqual([
      `<${section}> does not exclude all of domain "file"`,
    ]);
  });

  it('reports a domain of which only a subdirectory is excluded', () => {
    const partialExclusions = [...exclusionsWithoutFileDomain, { domain: 'file', path: 'SQLite' }];

    expect(findAndroidBackupErrors(manifest, { ...rules, 'device-transfer': partialExclusions })).toEqual([
      '<device-transfer> does not exclude all of domain "file"',
    ]);
  });
});
