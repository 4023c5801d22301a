const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android caps AsyncStorage at 6 MB, which would put a limit on undo.
module.exports = (config) =>
    withGradleProperties(config, (gradle) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradle.modResults,
            'AsyncStorage_db_size_in_MB',
            '16384',
        );
        return gradle;
    });
