const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// React Native Elements optionally requires every icon family, and the app uses one.
const UNUSED_ICON_FAMILIES = /@expo[\\/]vector-icons[\\/](?!MaterialCommunityIcons)[A-Z]\w+\.js$/;
config.resolver.blockList = [config.resolver.blockList, UNUSED_ICON_FAMILIES].flat();

module.exports = config;
