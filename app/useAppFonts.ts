import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { Archivo_800ExtraBold } from '@expo-google-fonts/archivo/800ExtraBold';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/theme';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Archivo_400Regular,
  [FONT_FAMILIES.semiBold]: Archivo_600SemiBold,
  [FONT_FAMILIES.extraBold]: Archivo_800ExtraBold,
  [FONT_FAMILIES.mono]: IBMPlexMono_600SemiBold,
};

/** Returns whether loading has ended. After a failure, text is drawn in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
