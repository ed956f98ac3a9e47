const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises AsyncStorage's Android database limit, which defaults to 6 MB.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeInMegabytes: number }>}
 */
module.exports = function withAsyncStorageSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return gradleConfig;
  });
};
