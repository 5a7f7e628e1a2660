import Ionicons from '@expo/vector-icons/Ionicons';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { FONTS } from './theme';

export const FONT_ASSETS = {
  [FONTS.regular]: IBMPlexSansArabic_400Regular,
  [FONTS.semiBold]: IBMPlexSansArabic_600SemiBold,
  [FONTS.bold]: IBMPlexSansArabic_700Bold,
  ...Ionicons.font,
};
