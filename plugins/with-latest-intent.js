const { withMainActivity } = require('expo/config-plugins');

const CLASS_DECLARATION = 'class MainActivity : ReactActivity() {';

const ON_NEW_INTENT_METHOD = `
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }
`;

/**
 * Makes `Linking.getInitialURL` return the latest intent's URI. When Android restores a task whose process has ended,
 * an opened file arrives through `onNewIntent` before JavaScript has loaded, and React Native discards it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLatestIntent(config) {
  return withMainActivity(config, (activityConfig) => {
    const { contents } = activityConfig.modResults;
    if (!contents.includes(CLASS_DECLARATION)) throw new Error(`MainActivity does not contain "${CLASS_DECLARATION}"`);
    if (!contents.includes(ON_NEW_INTENT_METHOD)) {
      activityConfig.modResults.contents = contents.replace(
        CLASS_DECLARATION,
        CLASS_DECLARATION + ON_NEW_INTENT_METHOD,
      );
    }
    return activityConfig;
  });
};
