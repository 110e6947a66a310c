import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { illustrationColors as colors, sceneDiscColors } from '@/lib/design/illustrationColors';
import type { TintName } from '@/lib/design/theme';

import { Puffin } from './Puffin';

const SCENE_TINTS = {
  noLists: 'yellow',
  noItems: 'teal',
  emptyBundle: 'teal',
  noResults: 'blue',
  notFound: 'purple',
  error: 'red',
  recovery: 'red',
  today: 'green',
  documents: 'yellow',
  sharedFiles: 'blue',
  media: 'purple',
  trash: 'green',
  backups: 'teal',
  offline: 'blue',
  places: 'green',
  map: 'green',
  watch: 'purple',
} satisfies Record<string, TintName>;

export type SceneName = keyof typeof SCENE_TINTS;

export function MascotScene({ name, width = 224 }: { name: SceneName; width?: number }) {
  const { scheme } = useTheme();
  return (
    <Svg aria-hidden width={width} height={(width * 240) / 256} viewBox="-16 -8 256 240">
      <Circle cx={112} cy={112} r={108} fill={sceneDiscColors[scheme][SCENE_TINTS[name]]} />
      <G transform="translate(14 2) rotate(-6 176 130)">
        <Rect x={146} y={88} width={66} height={86} rx={10} fill={colors.white} />
        <Path
          d="M160 110.5h42M160 132.5h36M160 154.5h40"
          stroke={colors.paperLine}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </G>
      <Puffin />
    </Svg>
  );
}
