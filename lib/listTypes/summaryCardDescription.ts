import type { LabeledText, PillDescription } from './rowDescription';

export interface ChartEntry extends LabeledText {
  value: number;
}

/** `label` names the chart for screen readers. */
export type ChartDescription = { label: string } & (
  | { kind: 'donut'; entries: readonly ChartEntry[]; center: LabeledText }
  | { kind: 'bars'; entries: readonly ChartEntry[] }
  | { kind: 'columns'; entries: readonly ChartEntry[] }
  | { kind: 'steps'; values: readonly number[] }
);

/** What the card above a list's rows shows, as data, from top to bottom. */
export interface SummaryCardDescription {
  headline?: LabeledText;
  /** Beside the headline. */
  pills?: readonly (PillDescription | false)[];
  chart?: ChartDescription;
  figures?: readonly (LabeledText | false)[];
  statistics?: readonly { label: string; sumText: string; meanText: string }[];
}
