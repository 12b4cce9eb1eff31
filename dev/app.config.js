const { name, slug, version, orientation, ios } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  platforms: ['ios', 'android', 'web'],
  ios: { supportsTablet: ios.supportsTablet },
  web: { favicon: require.resolve('../assets/icon.png') },
};
