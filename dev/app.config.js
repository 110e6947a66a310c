const { name, slug, scheme, version, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  web: { output: 'single', favicon: '../assets/images/icon.png' },
};
