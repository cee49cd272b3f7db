import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * A controller's d-pad changes Android's "navigation" configuration. Unless the activity declares that it handles
 * the change, Android recreates it each time a controller connects or disconnects.
 */
const withControllerConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const configChanges = attributes['android:configChanges']?.split('|') ?? [];
    attributes['android:configChanges'] = [...new Set([...configChanges, 'navigation'])].join('|');
    return modConfig;
  });

export default withControllerConfigChanges;
