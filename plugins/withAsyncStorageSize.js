const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Sets the maximum size of AsyncStorage's database on Android, which is 6 MB by default. */
module.exports = function withAsyncStorageSize(expoConfig, { sizeMb }) {
  return withGradleProperties(expoConfig, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb)
    );
    return config;
  });
};
