import Svg, { Path } from 'react-native-svg';

/** Paths instead of the icon font, which would add more than a megabyte to the watch app. */
const GLYPH_PATHS = { check: 'M5 12.5l4.5 4.5L19 7.5', chevronLeft: 'M14 6l-6 6 6 6' };

export function Glyph({ name, color }: { name: keyof typeof GLYPH_PATHS; color: string }) {
  return (
    <Svg aria-hidden width={16} height={16} viewBox="0 0 24 24">
      <Path
        d={GLYPH_PATHS[name]}
        fill="none"
        stroke={color}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
