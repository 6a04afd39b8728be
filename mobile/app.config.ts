import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

const COLLECTED_DATA_TYPES = [
  'Health',
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'Contacts',
  'PreciseLocation',
  'AudioData',
  'OtherUserContent',
  'UserID',
];

/** Google Play refuses the second, capped copy of the location permissions that the Bluetooth plugin adds. */
function removeCappedPermissions(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    delete modConfig.modResults.manifest['uses-permission-sdk-23'];
    return modConfig;
  });
}

export default function createAppConfig({ config }: ConfigContext): ExpoConfig {
  const apiUrl = process.env.API_URL?.replace(/\/+$/, '');
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`Invalid API_URL: expected the server's https address, received ${apiUrl}`);
  }

  const privacyManifests = {
    ...config.ios?.privacyManifests,
    NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
  };
  const infoPlist = { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } };
  return removeCappedPermissions({
    ...(config as ExpoConfig),
    ios: { ...config.ios, infoPlist, privacyManifests },
    extra: { apiUrl },
  });
}
