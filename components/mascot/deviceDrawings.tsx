import { Circle, G, Path, Rect } from 'react-native-svg';

import { illustrationColors as colors } from '@/lib/design/illustrationColors';

import { Line, Paper, PaperShape, Sparkle, TickBox } from './shapes';

function Cloud() {
  return <PaperShape d="M168 178a20 20 0 0 1 0-40a26 26 0 0 1 50 4a18 18 0 0 1 0 36z" />;
}

export function Folder() {
  return (
    <>
      <Path d="M150 146q0-8 8-8h20l8 9h38q8 0 8 8v45h-82z" fill={colors.wood} />
      <Paper x={162} y={128} width={58} height={56} rx={6} transform="rotate(6 190 150)" />
      <Line d="M176 143l30 3M175 155l22 2" />
      <Rect x={148} y={162} width={86} height={48} rx={9} fill={colors.teal} />
    </>
  );
}

export function Envelope() {
  return (
    <G transform="rotate(-8 190 160)">
      <Paper x={148} y={132} width={86} height={60} />
      <Line d="M155 140l36 28 36-28" strokeWidth={4} />
      <Circle cx={191} cy={168} r={9} fill={colors.coral} />
    </G>
  );
}

export function Spreadsheet() {
  return (
    <G transform="rotate(5 190 155)">
      <Paper x={152} y={114} width={80} height={84} />
      <Path d="M152 136v-12q0-10 10-10h60q10 0 10 10v12z" fill={colors.teal} />
      <Line d="M154 156h76M154 176h76M178 138v58M205 138v58" strokeWidth={2} />
    </G>
  );
}

export function Photo() {
  return (
    <G transform="rotate(8 190 160)">
      <Paper x={152} y={118} width={78} height={84} rx={8} />
      <Rect x={159} y={125} width={64} height={56} rx={4} fill={colors.paleBlue} />
      <Circle cx={208} cy={139} r={7} fill={colors.yellow} />
      <Path d="M159 181v-10l20-26 18 22 9-9 17 17v6z" fill={colors.teal} />
    </G>
  );
}

export function Headphones() {
  return (
    <>
      <Line d="M62 62q-6-54 40-54q26 0 38 18" stroke={colors.purple} strokeWidth={8} />
      <Rect x={48} y={48} width={26} height={40} rx={13} fill={colors.purple} />
      <Paper x={150} y={138} width={86} height={50} rx={16} />
      <Line
        d="M165 159v8M176 151v24M187 156v14M198 148v30M209 157v12M220 161v4"
        stroke={colors.teal}
      />
    </>
  );
}

export function Bin() {
  return (
    <>
      <Path d="M166 150h58l-5 52q-1 8-9 8h-30q-8 0-9-8z" fill={colors.teal} />
      <Line d="M162 144h66M186 136h18" stroke={colors.wood} strokeWidth={8} />
      <Line d="M182 166l2 28M195 166v28M208 166l-2 28" stroke={colors.paleTeal} strokeWidth={4} />
      <Sparkle x={214} y={112} />
    </>
  );
}

export function UploadCloud() {
  return (
    <>
      <Cloud />
      <Line d="M193 204v-52m-13 12l13-13 13 13" stroke={colors.coral} strokeWidth={8} />
    </>
  );
}

export function RainCloud() {
  return (
    <>
      <Cloud />
      <Line d="M176 190l-4 10M195 190l-6 16M214 190l-4 10" stroke={colors.blue} />
    </>
  );
}

export function Globe() {
  return (
    <>
      <Line d="M192 192v16M176 209h32" stroke={colors.wood} strokeWidth={7} />
      <Circle cx={192} cy={154} r={38} fill={colors.blue} />
      <Path
        d="M172 130q14-10 22-2t-4 16q-10 4-6 12t-8 10q-10-2-8-14t-4-12zM204 152q14-6 16 6t-12 22q-8 0-6-10t2-18z"
        fill={colors.green}
      />
    </>
  );
}

export function FoldedMap() {
  return (
    <>
      <PaperShape d="M148 144l29-10 29 10 29-10v62l-29 10-29-10-29 10z" />
      <Path d="M177 134l29 10v62l-29-10z" fill={colors.paleTeal} />
      <Line
        d="M158 190q16-26 30-10t26-18"
        stroke={colors.teal}
        strokeWidth={3}
        strokeDasharray="1 7"
      />
      <Path d="M214 160q-17-20-17-31a17 17 0 0 1 34 0q0 11-17 31z" fill={colors.deepCoral} />
      <Circle cx={214} cy={129} r={6} fill={colors.white} />
    </>
  );
}

export function Watch() {
  return (
    <G transform="rotate(10 194 160)">
      <Rect x={177} y={108} width={34} height={102} rx={12} fill={colors.coral} />
      <Circle cx={194} cy={159} r={32} fill={colors.ink} stroke={colors.white} strokeWidth={5} />
      <Line d="M181 160l9 9 17-20" stroke={colors.green} strokeWidth={7} />
    </G>
  );
}

export function Tablet() {
  return (
    <>
      <Rect x={134} y={132} width={102} height={74} rx={11} fill={colors.purple} />
      <Rect x={140} y={138} width={90} height={62} rx={6} fill={colors.white} />
      <Line d="M172 140v58" strokeWidth={2} />
      <Line d="M149 152h14M149 166h14M149 180h10M200 154h20M200 176h16" />
      <TickBox x={180} y={147} isTicked />
      <TickBox x={180} y={169} />
    </>
  );
}

export function Confetti() {
  return (
    <>
      <Circle cx={194} cy={168} r={34} fill={colors.teal} />
      <Line d="M179 169l10 11 20-23" stroke={colors.white} strokeWidth={8} />
      <Sparkle x={214} y={112} />
      <Sparkle x={24} y={60} color={colors.coral} />
      <Sparkle x={180} y={22} color={colors.purple} />
    </>
  );
}
