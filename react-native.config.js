// `npx react-native-asset` links these fonts into both native projects.
module.exports = {
  assets: ['./src/assets/fonts'],
};
