import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, type SvgProps } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import type { IconName } from '@/lib/design/iconName';
import { illustrationColors, sceneDiscColors } from '@/lib/design/illustrationColors';
import type { TintName } from '@/lib/design/theme';

import { IconTile } from '../IconTile';
import { Placard } from './listDrawings';
import { Puffin } from './Puffin';
import { scenes, type Scene } from './scenes';

export type SceneName = keyof typeof scenes;

const VIEW_BOX = { x: -16, y: -8, width: 256, height: 240 };
const PLACARD_TILE = { x: 164, y: 116, size: 60 };
const DEFAULT_WIDTH = 224;

export function MascotScene({ name, width = DEFAULT_WIDTH }: { name: SceneName; width?: number }) {
  return <SceneImage {...scenes[name]} {...getSize(width)} />;
}

/** The scene at the largest size that fits its parent, whose size it does not affect. */
export function FittedMascotScene({ name }: { name: SceneName }) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <SceneImage {...scenes[name]} width="100%" height="100%" />
    </View>
  );
}

interface PlacardSceneProps {
  icon: IconName;
  tint: TintName;
  width?: number;
}

/** The mascot beside a placard that shows `icon`. */
export function PlacardScene({ icon, tint, width = DEFAULT_WIDTH }: PlacardSceneProps) {
  const scale = width / VIEW_BOX.width;
  const left = (PLACARD_TILE.x - VIEW_BOX.x) * scale;
  const top = (PLACARD_TILE.y - VIEW_BOX.y) * scale;
  return (
    <View>
      <SceneImage tint={tint} Drawing={Placard} {...getSize(width)} />
      <View style={[styles.tile, { left, top }]}>
        <IconTile icon={icon} tint={tint} size={PLACARD_TILE.size * scale} />
      </View>
    </View>
  );
}

function getSize(width: number) {
  return { width, height: (width * VIEW_BOX.height) / VIEW_BOX.width };
}

function SceneImage({
  tint,
  Drawing,
  eye,
  width,
  height,
}: Scene & Pick<SvgProps, 'width' | 'height'>) {
  const { scheme } = useTheme();
  return (
    <Svg aria-hidden width={width} height={height} viewBox={Object.values(VIEW_BOX).join(' ')}>
      <Circle cx={112} cy={112} r={108} fill={sceneDiscColors[scheme][tint]} />
      <Ellipse cx={100} cy={214} rx={66} ry={8} fill={illustrationColors.ink} opacity={0.12} />
      <Puffin eye={eye} />
      <Drawing />
    </Svg>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
});
