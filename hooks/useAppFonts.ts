import { Fredoka_500Medium } from '@expo-google-fonts/fredoka/500Medium';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Fredoka_700Bold } from '@expo-google-fonts/fredoka/700Bold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_600SemiBold } from '@expo-google-fonts/nunito-sans/600SemiBold';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

import { fontFamilies } from '@/lib/design/typography';

/** True once the bundled fonts have loaded, or have failed and the system font stands in. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.displayMedium]: Fredoka_500Medium,
    [fontFamilies.displaySemiBold]: Fredoka_600SemiBold,
    [fontFamilies.displayBold]: Fredoka_700Bold,
    [fontFamilies.regular]: NunitoSans_400Regular,
    [fontFamilies.semiBold]: NunitoSans_600SemiBold,
    [fontFamilies.bold]: NunitoSans_700Bold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
