const { expo: productionConfig } = require('../../mobile/app.json');

// The production settings, with asset paths made relative to this directory.
const config = JSON.parse(
  JSON.stringify(productionConfig).replaceAll('./assets/', '../../mobile/assets/'),
);

module.exports = {
  ...config,
  name: 'Evenkeel Dev',
  platforms: [...config.platforms, 'web'],
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
  web: { favicon: config.icon },
};
