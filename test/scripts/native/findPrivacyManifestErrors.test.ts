import { findPrivacyManifestErrors } from '../../../scripts/native/checks/findPrivacyManifestErrors';

const manifest = { NSPrivacyTracking: false, NSPrivacyTrackingDomains: [], NSPrivacyCollectedDataTypes: [] };

describe('findPrivacyManifestErrors', () => {
  it('accepts a manifest without tracking or collected data', () => {
    expect(findPrivacyManifestErrors(manifest)).toEqual([]);
  });

  it('reports a missing manifest', () => {
    expect(findPrivacyManifestErrors(undefined)).toEqual(['PrivacyInfo.xcprivacy is missing']);
  });

  it('reports tracking', () => {
    expect(findPrivacyManifestErrors({ ...manifest, NSPrivacyTracking: true })).toEqual([
      'NSPrivacyTracking is true, expected false',
    ]);
  });

  it('reports a tracking domain', () => {
    expect(findPrivacyManifestErrors({ ...manifest, NSPrivacyTrackingDomains: ['example.com'] })).toEqual([
      'NSPrivacyTrackingDomains is ["example.com"], expected []',
    ]);
  });

  it('reports a collected data type', () => {
    const collectedTypes = [{ NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData' }];

    expect(findPrivacyManifestErrors({ ...manifest, NSPrivacyCollectedDataTypes: collectedTypes })).toEqual([
      expect.stringContaining('NSPrivacyCollectedDataTypeCrashData'),
    ]);
  });
});
