import type { ConfigContext, ExpoConfig } from 'expo/config';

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

export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.API_URL?.replace(/\/+$/, '');
  if (!apiUrl?.startsWith('https://'))
    throw new Error(`Invalid API_URL: expected the server's https address, received ${apiUrl}`);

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
  return { ...config, ios: { ...config.ios, infoPlist, privacyManifests }, extra: { apiUrl } };
}
