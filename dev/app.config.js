const rootConfig = require('../app.config');

module.exports = {
  ...rootConfig,
  platforms: [...rootConfig.platforms, 'web'],
  web: { output: 'single' },
};
