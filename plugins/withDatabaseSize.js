// @ts-check
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins')

/**
 * Raises AsyncStorage's database limit on Android from 6 MB. An import holds the old and the new
 * data at once, which is about 40 MB at the app's limits.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withDatabaseSize = (config) =>
  withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      '64',
    )
    return modConfig
  })

module.exports = withDatabaseSize
