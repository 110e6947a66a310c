import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { illustrationColors as colors } from '@/lib/design/illustrationColors';

/** The mascot, facing right, within x 14 to 190 and y 14 to 215 of a scene. */
export function Puffin({ eye = 'open' }: { eye?: 'open' | 'closed' | 'happy' }) {
  return (
    <G>
      <Path d="M72 196c-4 10-12 13-20 15 10 5 30 5 40 0-3-4-4-9-4-15z" fill={colors.deepCoral} />
      <Path d="M108 196c0 6-1 11-4 15 10 5 30 5 40 0-8-2-16-5-20-15z" fill={colors.coral} />
      <Path d="M44 158c-10 10-20 16-30 18 12 10 32 10 46 2z" fill={colors.ink} />
      <Path
        d="M100 14c34 0 56 24 56 56 0 12-3 20-3 28 0 10 9 24 9 46 0 36-26 58-63 58s-63-22-63-58c0-22 9-38 9-56 0-46 19-74 55-74z"
        fill={colors.feathers}
      />
      <Path
        d="M112 112c24-2 44 8 44 36 0 30-20 50-50 50-22 0-36-14-36-38 0-26 16-46 42-48z"
        fill={colors.white}
      />
      <Path
        d="M112 30c22 0 36 16 36 38s-16 34-40 34c-20 0-38-12-38-33 0-23 18-39 42-39z"
        fill={colors.white}
      />
      <Ellipse cx={96} cy={81} rx={10} ry={7} fill={colors.blush} />
      {eye === 'open' ? (
        <>
          <Circle cx={110} cy={60} r={7} fill={colors.ink} />
          <Circle cx={112.5} cy={57.5} r={2.4} fill={colors.white} />
        </>
      ) : (
        <Path
          d={eye === 'closed' ? 'M102 60q8 8 16 0' : 'M102 63q8-10 16 0'}
          fill="none"
          stroke={colors.ink}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      )}
      <Path d="M140 42c22 2 42 16 50 33-10 14-30 22-52 21-7-16-6-38 2-54z" fill={colors.coral} />
      <Path
        d="M140 42c4 .4 8 1.2 12 2.4-7 16-7 35-1 51.2-4 .5-8 .6-13 .4-7-16-6-38 2-54z"
        fill={colors.teal}
      />
      <Path
        d="M152 44.4c2 .6 4 1.3 6 2.1-6 15-6 33-.5 48l-6.5 1.1c-6-16.2-6-35.2 1-51.2z"
        fill={colors.yellow}
      />
      <Path
        d="M137 76c16 2 36 1 52-1"
        fill="none"
        stroke={colors.brick}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      <Circle cx={135} cy={76} r={4.5} fill={colors.yellow} />
      <Path d="M60 108c18 2 28 18 26 40-2 18-14 32-34 36-12-20-12-56 8-76z" fill={colors.ink} />
    </G>
  );
}
