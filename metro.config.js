const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Release builds block plain HTTP and have no Metro host to fall back on. */
function assertReleaseApiUrl(apiUrl = '') {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the timeline server's https:// address in a release build, but it is "${apiUrl}"`,
    );
  }
}

// Not in app.config.ts, which NativeWind also loads when it exports the preview.
if (process.env.NODE_ENV === 'production') assertReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/theme/global.css',
  configPath: './tailwind.config.ts',
  // NativeWind's default of 14 would make every size 12.5% smaller than its Tailwind value.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
