import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { illustrationColors as colors } from '@/lib/design/illustrationColors';

import { Line, Paper, PaperShape, Sparkle, TickBox } from './shapes';

export function Checklist() {
  return (
    <G transform="translate(14 6) rotate(-6 176 130)">
      <Paper x={146} y={88} width={66} height={86} />
      <TickBox x={155} y={104} isTicked />
      <TickBox x={155} y={126} isTicked />
      <TickBox x={155} y={148} />
      <Line d="M176 110.5h26M176 132.5h20M176 154.5h24" />
    </G>
  );
}

export function BlankPageAndPencil() {
  return (
    <>
      <G transform="rotate(5 188 155)">
        <Paper x={154} y={110} width={68} height={88} />
        <TickBox x={163} y={124} />
        <Line d="M184 130.5h26" strokeDasharray="1 8" />
      </G>
      <G transform="rotate(32 208 165)">
        <Rect x={201} y={128} width={14} height={58} rx={4} fill={colors.yellow} />
        <Rect x={201} y={122} width={14} height={13} rx={4} fill={colors.coral} />
        <Path d="M201 184h14l-7 16z" fill={colors.wood} />
      </G>
    </>
  );
}

export function OpenBox() {
  return (
    <>
      <Path d="M152 156l14-16h48l14 16z" fill={colors.feathers} />
      <Rect x={152} y={154} width={76} height={56} rx={7} fill={colors.wood} />
      <Path d="M152 156l-12 18h40l10-18zM228 156l10 18h-38l-10-18z" fill={colors.yellow} />
      <Line d="M180 194h20" stroke={colors.white} />
    </>
  );
}

export function Magnifier() {
  return (
    <>
      <Line d="M208 170l20 26" stroke={colors.wood} strokeWidth={13} />
      <Circle cx={188} cy={144} r={31} fill={colors.white} stroke={colors.blue} strokeWidth={9} />
      <Line d="M171 143a17 17 0 0 1 17-16" stroke={colors.paleBlue} />
    </>
  );
}

export function Signpost() {
  return (
    <>
      <Rect x={194} y={102} width={10} height={110} rx={5} fill={colors.wood} />
      <Path d="M168 112h52l14 14-14 14h-52z" fill={colors.yellow} />
      <PaperShape d="M228 150h-52l-14 14 14 14h52z" />
      <Line d="M180 126h32" stroke={colors.white} />
      <Line d="M184 164h32" strokeDasharray="1 9" />
    </>
  );
}

export function TrafficCone() {
  return (
    <>
      <Path d="M190 126q6-8 12 0l22 76h-56z" fill={colors.coral} />
      <Path d="M182.5 152h27l6.3 22h-39.6z" fill={colors.white} />
      <Rect x={158} y={198} width={76} height={12} rx={6} fill={colors.brick} />
      <Sparkle x={38} y={34} />
      <Sparkle x={164} y={16} />
    </>
  );
}

export function LifeRing() {
  const ring = { cx: 190, cy: 172, r: 30, fill: 'none', strokeWidth: 18 };
  return (
    <>
      <Circle {...ring} stroke={colors.paperEdge} strokeWidth={21} />
      <Circle {...ring} stroke={colors.white} />
      <Circle {...ring} stroke={colors.deepCoral} strokeDasharray="23.56 23.56" />
    </>
  );
}

export function SunAndMug() {
  return (
    <>
      <Circle cx={200} cy={30} r={17} fill={colors.yellow} />
      <Line d="M200 2v3M228 30h-3M220 10l-2 2M180 10l2 2M220 50l-2-2" stroke={colors.yellow} />
      <Circle cx={216} cy={184} r={11} fill="none" stroke={colors.teal} strokeWidth={7} />
      <Path d="M168 164h46v30q0 16-16 16h-14q-16 0-16-16z" fill={colors.teal} />
      <Line d="M183 152q-6-8 0-14t0-14M199 152q-6-8 0-14" stroke={colors.white} strokeWidth={4} />
    </>
  );
}

export function CalendarAndBell() {
  return (
    <>
      <Paper x={152} y={118} width={76} height={78} />
      <Path d="M152 140v-12q0-10 10-10h56q10 0 10 10v12z" fill={colors.coral} />
      <Line d="M168 156h0M183 156h0M198 156h0M213 156h0M168 176h0" strokeWidth={8} />
      <TickBox x={177} y={169} isTicked />
      <Circle cx={218} cy={210} r={5} fill={colors.wood} />
      <Path d="M201 207q5-5 5-16a12 12 0 0 1 24 0q0 11 5 16z" fill={colors.yellow} />
    </>
  );
}

export function SwipedRow() {
  return (
    <>
      <Rect x={150} y={134} width={86} height={38} rx={10} fill={colors.coral} />
      <Rect x={150} y={134} width={64} height={38} fill={colors.teal} />
      <Paper x={128} y={134} width={66} height={38} />
      <TickBox x={137} y={146} />
      <Line d="M158 153h24" />
      <Line d="M204 194h-40m10-9l-10 9 10 9" stroke={colors.coral} />
      <Circle cx={216} cy={194} r={11} fill={colors.yellow} />
    </>
  );
}

export function Switches() {
  return (
    <>
      <Paper x={150} y={114} width={84} height={88} />
      <Line d="M162 136h14M162 158h14M162 180h14" />
      <Line d="M198 136h18M198 180h18" stroke={colors.teal} strokeWidth={16} />
      <Line d="M198 158h18" stroke={colors.paperEdge} strokeWidth={16} />
      <Line d="M216 136h0M198 158h0M216 180h0" stroke={colors.white} strokeWidth={11} />
    </>
  );
}

export function ThreeBoxes() {
  return (
    <G transform="translate(166 104) scale(2.4)">
      <Rect x={8} y={0} width={13} height={13} rx={4} fill={colors.paperLine} />
      <Line d="M12 6.5h5" stroke={colors.white} strokeWidth={2} />
      <TickBox x={1} y={15} />
      <TickBox x={10} y={30} isTicked />
    </G>
  );
}

export function OutlinePage() {
  return (
    <G transform="rotate(4 190 155)">
      <Paper x={152} y={108} width={80} height={94} />
      <Line d="M164 126h0M174 146h0M184 166h0M164 186h0" stroke={colors.purple} strokeWidth={8} />
      <Line d="M176 126h40M186 146h32M196 166h22M176 186h30" />
    </G>
  );
}

export function Shield() {
  return (
    <>
      <Path d="M192 112l38 14v34q0 34-38 50q-38-16-38-50v-34z" fill={colors.teal} />
      <Line d="M183 156v-8a9 9 0 0 1 18 0v8" stroke={colors.white} />
      <Rect x={176} y={154} width={32} height={26} rx={6} fill={colors.white} />
      <Ellipse cx={192} cy={167} rx={3.5} ry={5} fill={colors.teal} />
    </>
  );
}

export function Placard() {
  return (
    <>
      <Rect x={189} y={170} width={10} height={42} rx={5} fill={colors.wood} />
      <Paper x={156} y={108} width={76} height={76} rx={18} />
    </>
  );
}
