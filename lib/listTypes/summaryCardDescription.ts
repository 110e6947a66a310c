import type { TintName } from '@/lib/design/theme';

import type { LabeledText, PillDescription } from './rowDescription';

export interface ChartEntry extends LabeledText {
  value: number;
  /** Matches the colour of a bar to the category's pill in the rows. */
  tint?: TintName;
}

/** `label` names the chart for screen readers. */
export type ChartDescription = { label: string } & (
  | { kind: 'donut'; entries: readonly ChartEntry[]; center: LabeledText }
  | { kind: 'bars'; entries: readonly ChartEntry[] }
  | { kind: 'columns'; entries: readonly ChartEntry[] }
  | { kind: 'steps'; values: readonly number[] }
);

export interface ColumnStatistics {
  label: string;
  sumText: string;
  meanText: string;
}

/** What the card above a list's rows shows, as data, from top to bottom. */
export interface SummaryCardDescription {
  headline?: LabeledText;
  /** Beside the headline. */
  pill?: PillDescription;
  chart?: ChartDescription;
  figures?: readonly (LabeledText | false)[];
  statistics?: readonly ColumnStatistics[];
}

export function describeChartAsText(chart: ChartDescription): string {
  if (chart.kind === 'steps') return chart.label;
  const figures = chart.kind === 'donut' ? [chart.center, ...chart.entries] : chart.entries;
  return `${chart.label}: ${figures.map(({ label, text }) => `${label} ${text}`).join(', ')}`;
}
