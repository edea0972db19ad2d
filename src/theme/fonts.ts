// Subpath imports keep the unused weights and icon sets out of the bundle.
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { DelaGothicOne_400Regular } from '@expo-google-fonts/dela-gothic-one/400Regular';
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import type { FontSource } from 'expo-font';

export const fontSources: Record<string, FontSource> = {
  DelaGothicOne_400Regular,
  Onest_400Regular,
  Onest_600SemiBold,
  Onest_700Bold,
  ...MaterialIcons.font,
};
