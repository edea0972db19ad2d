declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_SUPPORT_URL?: string;
    GOOGLE_MAPS_ANDROID_API_KEY?: string;
    GOOGLE_MAPS_IOS_API_KEY?: string;
  }
}
