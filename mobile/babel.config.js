module.exports = {
    presets: ['module:@react-native/babel-preset'],
    // The worklets plugin must be listed last.
    plugins: ['react-native-worklets/plugin'],
};
