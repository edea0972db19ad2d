const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/theme/global.css',
  configPath: './tailwind.config.ts',
  // NativeWind's default of 14 would make every size 12.5% smaller than its Tailwind value.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
