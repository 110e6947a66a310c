import { writeCsv } from '@/lib/csv/writeCsv';
import type { ListContents } from '@/lib/files/listContents';
import { writeGpx } from '@/lib/gpx/writeGpx';
import { withListCurrency } from '@/lib/i18n/createFormatContext';
import type { FormatContext } from '@/lib/i18n/formatContext';
import type { TextFormat } from '@/lib/import/importTypes';
import { listTypes } from '@/lib/listTypes/listTypes';
import { writeMarkdown, writePlainText } from '@/lib/markdown/writeMarkdown';
import type { List } from '@/lib/model/list';
import { writeOpml } from '@/lib/opml/writeOpml';

import type { TextChunk } from './textChunk';

export interface ExportFormat {
  id: TextFormat;
  label: string;
  /** Says what the format is for and what it omits. */
  description: string;
  /** Without the dot. */
  extension: string;
  mimeType: string;
  /** Returns the file's text, to be saved as UTF-8. */
  writeChunks(contents: ListContents): Iterable<TextChunk>;
}

function toSingleChunk(write: (contents: ListContents, context: FormatContext) => string) {
  return (contents: ListContents, context: FormatContext): TextChunk[] => [
    { text: write(contents, context), fraction: 1 },
  ];
}

const FORMATS = [
  {
    id: 'csv',
    extension: 'csv',
    mimeType: 'text/csv',
    write: writeCsv,
  },
  {
    id: 'gpx',
    extension: 'gpx',
    mimeType: 'application/gpx+xml',
    write: toSingleChunk(writeGpx),
  },
  {
    id: 'opml',
    extension: 'opml',
    mimeType: 'text/x-opml',
    write: toSingleChunk(writeOpml),
  },
  {
    id: 'markdown',
    extension: 'md',
    mimeType: 'text/markdown',
    write: toSingleChunk(writeMarkdown),
  },
  {
    id: 'text',
    extension: 'txt',
    mimeType: 'text/plain',
    write: toSingleChunk(writePlainText),
  },
] as const;

/** The text formats that apply to `list`, CSV first. */
export function getExportFormats(list: List, context: FormatContext): ExportFormat[] {
  const { hasMap, hasLevels } = listTypes[list.type];
  const listContext = withListCurrency(context, list.currency);
  return FORMATS.filter(({ id }) => (id !== 'gpx' || hasMap) && (id !== 'opml' || hasLevels)).map(
    ({ write, ...format }) => ({
      ...format,
      label: context.t(`fileExport.formats.${format.id}.label`),
      description: context.t(`fileExport.formats.${format.id}.description`),
      writeChunks: (contents) => write(contents, listContext),
    }),
  );
}

/** `extension` includes its dot. Returns undefined if no text format has it. */
export function findMimeType(extension: string): string | undefined {
  return FORMATS.find((format) => `.${format.extension}` === extension)?.mimeType;
}
