const { version } = require('../package.json');

// `npm run build:preview` exports this directory as an Expo project of its own.
module.exports = {
  name: 'Bluetag preview',
  slug: 'bluetag-preview',
  version,
  platforms: ['web'],
  web: { favicon: '../assets/icon.png' },
  experiments: { reactCompiler: true },
};
