const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The server's virtual environment holds thousands of files that no bundle imports.
config.resolver.blockList = [...config.resolver.blockList, /[/\\]server[/\\]\.(venv|data)[/\\]/];

module.exports = withNativeWind(config, { input: './src/theme/global.css', inlineRem: 16 });
