// Android reads key events through modules/volume-keys, so this library is linked on iOS alone.
module.exports = { dependencies: { 'react-native-volume-manager': { platforms: { android: null } } } };
