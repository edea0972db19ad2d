/** Text that the operating system shows: the app's name and the permission prompts. */
export const NATIVE_STRINGS = {
  en: {
    ios: {
      CFBundleDisplayName: 'Ramen Check Log',
      NSCameraUsageDescription: 'Take a photo of your bowl to add to its record.',
      NSPhotoLibraryUsageDescription: 'Choose photos of your bowl to add to its record.',
      NSLocationWhenInUseUsageDescription: 'Find the shops near you and see yourself on the map.',
    },
    android: { app_name: 'Ramen Check Log' },
  },
  ja: {
    ios: {
      CFBundleDisplayName: 'ラーメンチェックログ',
      NSCameraUsageDescription: '着丼した一杯を撮影して、記録に追加します。',
      NSPhotoLibraryUsageDescription: '一杯の写真を選んで、記録に追加します。',
      NSLocationWhenInUseUsageDescription: '近くの店舗を探し、マップに現在地を表示します。',
    },
    android: { app_name: 'ラーメンチェックログ' },
  },
};
