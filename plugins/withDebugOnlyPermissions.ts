import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';
import path from 'node:path';

/**
 * Removes `permissions` from Android release builds, through the release source set's manifest, which has
 * priority over the main and library manifests. `android.blockedPermissions` would also remove them from
 * debug builds, which need INTERNET to reach Metro.
 */
const withDebugOnlyPermissions: ConfigPlugin<{ permissions: string[] }> = (config, { permissions }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const manifest = {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': permissions.map((name) => ({
          $: { 'android:name': name, 'tools:node': 'remove' },
        })),
      };
      await XML.writeXMLAsync({
        path: path.join(modConfig.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: { manifest },
      });
      return modConfig;
    },
  ]);

export default withDebugOnlyPermissions;
