import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';

import { FONT_FAMILY } from '@/lib/theme';

const GEIST_URLS = {
  400: Geist_400Regular,
  500: Geist_500Medium,
  600: Geist_600SemiBold,
  700: Geist_700Bold,
};
const JAPANESE_RANGE = 'U+3000-9FFF, U+F900-FAFF, U+FF00-FFEF, U+20000-2FFFF';
const JAPANESE_REGULAR = 'local("Noto Sans CJK JP"), local("HiraginoSans-W3"), local("Yu Gothic")';
const JAPANESE_BOLD =
  'local("Noto Sans CJK JP Bold"), local("HiraginoSans-W6"), local("Yu Gothic Bold")';

/** Registers Geist with a sans-serif Japanese fallback, as the phones resolve it. */
export function loadPreviewFonts(): void {
  for (const [weight, url] of Object.entries(GEIST_URLS)) {
    const japaneseSource = Number(weight) >= 600 ? JAPANESE_BOLD : JAPANESE_REGULAR;
    document.fonts.add(new FontFace(FONT_FAMILY, `url(${url})`, { weight }));
    document.fonts.add(
      new FontFace(FONT_FAMILY, japaneseSource, { weight, unicodeRange: JAPANESE_RANGE }),
    );
  }
}
