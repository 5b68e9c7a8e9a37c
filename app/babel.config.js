module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin has to be the last one.
  plugins: ['react-native-worklets/plugin'],
};
