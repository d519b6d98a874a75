import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { useFonts } from 'expo-font';

import { fontFamilies } from './tokens';

/** Returns true once loading has settled. After a load error, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.manrope]: Manrope_400Regular,
    [fontFamilies.manropeBold]: Manrope_700Bold,
    [fontFamilies.manropeExtrabold]: Manrope_800ExtraBold,
  });
  return isLoaded || error !== null;
}
