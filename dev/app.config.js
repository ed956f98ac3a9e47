const { expo } = require('../app.json');

// The root config's relative paths start one directory above this Expo root.
const rootConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = { ...rootConfig, platforms: [...rootConfig.platforms, 'web'], web: { favicon: rootConfig.icon } };
