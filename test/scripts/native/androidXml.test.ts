import { parseAndroidManifest, parseDataExtractionRules } from '../../../scripts/native/androidXml';

describe('parseAndroidManifest', () => {
  it('reads both kinds of permission element', async () => {
    const manifest = await parseAndroidManifest(`<manifest>
      <uses-permission android:name="INTERNET" tools:node="remove"/>
      <uses-permission-sdk-23 android:name="CAMERA"/>
    </manifest>`);

    expect(manifest.permissions).toEqual([
      { 'android:name': 'INTERNET', 'tools:node': 'remove' },
      { 'android:name': 'CAMERA' },
    ]);
  });

  it('reads the application attributes', async () => {
    const manifest = await parseAndroidManifest(
      '<manifest><application android:allowBackup="true"/></manifest>',
    );

    expect(manifest.application).toEqual({ 'android:allowBackup': 'true' });
  });

  it('accepts an empty library manifest', async () => {
    expect(await parseAndroidManifest('<manifest>\n</manifest>')).toEqual({
      permissions: [],
      application: {},
      activities: [],
    });
  });
});

describe('parseDataExtractionRules', () => {
  it('reads the exclusions of a section', async () => {
    const rules = await parseDataExtractionRules(`<data-extraction-rules>
      <cloud-backup><exclude domain="file" path="."/></cloud-backup>
    </data-extraction-rules>`);

    expect(rules['cloud-backup']).toEqual([{ domain: 'file', path: '.' }]);
  });

  it('returns no exclusions for an absent section', async () => {
    const rules = await parseDataExtractionRules(
      '<data-extraction-rules><cloud-backup/></data-extraction-rules>',
    );

    expect(rules['device-transfer']).toEqual([]);
  });
});
