import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { Amiri_700Bold } from '@expo-google-fonts/amiri/700Bold';
import { ReadexPro_300Light } from '@expo-google-fonts/readex-pro/300Light';
import { ReadexPro_400Regular } from '@expo-google-fonts/readex-pro/400Regular';
import { ReadexPro_500Medium } from '@expo-google-fonts/readex-pro/500Medium';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { FONTS } from './tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    ...MaterialCommunityIcons.font,
    [FONTS.light]: ReadexPro_300Light,
    [FONTS.regular]: ReadexPro_400Regular,
    [FONTS.medium]: ReadexPro_500Medium,
    [FONTS.recited]: AmiriQuran_400Regular,
    [FONTS.calligraphy]: Amiri_700Bold,
  });
}
