import type { IconName } from '@/lib/design/iconName';
import type { ListContents } from '@/lib/files/listContents';
import type { FormatContext } from '@/lib/i18n/formatContext';
import type { ListTypeId } from '@/lib/model/list';

import type { TextEncoding } from './decodeText';

/** The user's corrections on the Review screen. Whatever is absent is inferred from the file. */
export interface ImportOptions {
  encoding?: TextEncoding;
  listType?: ListTypeId;
  hasHeader?: boolean;
  targetKeysByColumnIndex?: Readonly<Record<number, string>>;
  answersByQuestionId?: Readonly<Record<string, string>>;
}

export interface ImportContext {
  formatContext: FormatContext;
  createId(): string;
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface RowError {
  /** The row number that a spreadsheet shows, or the position of a waypoint, from 1. */
  row: number;
  message: string;
}

export interface ImportChoice {
  value: string;
  label: string;
  icon?: IconName;
}

/** How the values of one column are read: their date order, decimal separator or unit. */
export interface ImportQuestion {
  id: string;
  title: string;
  choices: readonly ImportChoice[];
  /** The value of the choice in effect. */
  answer: string;
  /** Present while the file leaves the answer ambiguous and the user has not chosen one. */
  openMessage?: string;
}

export interface TableLayout {
  hasHeader: boolean;
  /** The columns that hold values. */
  columns: readonly { index: number; name: string; sampleText: string; targetKey: string }[];
  targetChoices: readonly ImportChoice[];
}

/** What the reader of one format returns. */
export interface FileContents {
  lists: readonly ListContents[];
  errors: readonly RowError[];
  notices: readonly string[];
  questions: readonly ImportQuestion[];
  /** Present for CSV. */
  table?: TableLayout;
}

export type TextFormat = 'csv' | 'gpx' | 'opml' | 'markdown' | 'text';

export interface ImportedFile extends FileContents {
  status: 'read';
  format: TextFormat;
  encoding: TextEncoding;
}

export type ImportResult =
  ImportedFile | { status: 'refused'; message: string } | { status: 'cancelled' };

/** The decoded file that the reader of one format receives. */
export interface TextSource {
  text: string;
  /** The list's name, unless the text gives one. */
  defaultName: string;
}
