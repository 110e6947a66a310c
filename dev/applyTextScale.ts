import { Dimensions } from 'react-native';

import { maxFontScales, textStyles, type TextVariant } from '@/lib/design/typography';

/** The app's `maxFontSizeMultiplier` values, which react-native-web ignores. */
const SCALE_LIMITS = [
  { selector: '', maxScale: Infinity },
  { selector: '[role="tab"] ', maxScale: 1.3 },
];

/** Imitates the system's text size setting, for `?textScale=2`. Icons keep their size. */
export function applyTextScale(scale: number): void {
  const rules = SCALE_LIMITS.flatMap(({ selector, maxScale }) =>
    Object.entries(textStyles).map(([variant, { fontSize, lineHeight }]) => {
      const limitedScale = Math.min(
        scale,
        maxScale,
        maxFontScales[variant as TextVariant] ?? scale,
      );
      return `${selector}[style*="font-size: ${fontSize}px"]:not([aria-hidden]) {
        font-size: ${fontSize * limitedScale}px !important;
        line-height: ${lineHeight * limitedScale}px !important;
      }`;
    }),
  );
  document.head.appendChild(document.createElement('style')).textContent = rules.join('\n');

  const setFontScale = () => Object.assign(Dimensions.get('window'), { fontScale: scale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
