module.exports = {
    dependencies: {
        // Only debug builds contain Notifee. Android's autolinking generates one package list for
        // all build types, so android/app/build.gradle links it instead.
        '@notifee/react-native': {
            platforms: { android: null, ios: { configurations: ['Debug'] } },
        },
        // Its build phase fails without GoogleService-Info.plist; see ios/scripts/configure-firebase.sh.
        '@react-native-firebase/crashlytics': {
            platforms: { ios: { scriptPhases: [] } },
        },
    },
};
