const { expo: productionConfig } = require('../app.json');

const { slug, scheme, version, orientation, userInterfaceStyle } = productionConfig;

module.exports = {
  name: 'Farro',
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
