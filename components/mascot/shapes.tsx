import { Path, Rect, type PathProps, type RectProps } from 'react-native-svg';

import { illustrationColors as colors } from '@/lib/design/illustrationColors';

/** A stroke with round ends. Its default colour is that of lines on paper. */
export function Line(props: PathProps) {
  return (
    <Path
      fill="none"
      stroke={colors.paperLine}
      strokeWidth={5}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...props}
    />
  );
}

export function Paper(props: RectProps) {
  return <Rect rx={10} fill={colors.white} stroke={colors.paperEdge} strokeWidth={2} {...props} />;
}

export function PaperShape({ d }: { d: string }) {
  return <Path d={d} fill={colors.white} stroke={colors.paperEdge} strokeWidth={2} />;
}

interface TickBoxProps {
  x: number;
  y: number;
  isTicked?: boolean;
}

export function TickBox({ x, y, isTicked }: TickBoxProps) {
  if (!isTicked) {
    return <Paper x={x + 1} y={y + 1} width={11} height={11} rx={3.5} stroke={colors.paperLine} />;
  }
  return (
    <>
      <Rect x={x} y={y} width={13} height={13} rx={4} fill={colors.teal} />
      <Line d={`M${x + 3} ${y + 6.5}l2.6 2.8 4.6-5.6`} stroke={colors.white} strokeWidth={2} />
    </>
  );
}

export function Sparkle({ x, y, color = colors.yellow }: { x: number; y: number; color?: string }) {
  return <Path d={`M${x} ${y - 10}q2 8 10 10q-8 2-10 10q-2-8-10-10q8-2 10-10z`} fill={color} />;
}
