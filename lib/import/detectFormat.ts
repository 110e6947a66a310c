import type { TFunction } from 'i18next';

import { getTableLikelihood } from '@/lib/csv/detectDelimiter';
import { isListLine } from '@/lib/markdown/parseLine';

import { ImportRefusedError } from './importLimits';
import type { TextFormat } from './importTypes';

const SAMPLE_LENGTH = 8192;
/** The row of dashes below the header of a Markdown table. */
const TABLE_RULE_PATTERN = /^\|? *:?-{2,}:? *\| *:?-{2,}/;

/** The first bytes of the files that are most often renamed or picked by mistake. */
const BINARY_SIGNATURES = [
  ['image', /^(\xFF\xD8\xFF|\x89PNG|GIF8[79]a|RIFF[^]{4}WEBP|\0[^]{3}ftyp(hei|mif|avif))/],
  ['pdf', /^%PDF-/],
  ['workbook', /^(PK\x03\x04|\xD0\xCF\x11\xE0)/],
] as const;

export function refuseBinarySignature(bytes: Uint8Array, t: TFunction): void {
  const signature = String.fromCharCode(...bytes.subarray(0, 16));
  const match = BINARY_SIGNATURES.find(([, pattern]) => pattern.test(signature));
  if (match) throw new ImportRefusedError(t(`fileImport.refusals.${match[0]}`));
}

/** Text may hold a stray control character, but about one in eight random bytes is one. */
function isBinary(sample: string): boolean {
  const controlCount = sample.match(/[^\P{Cc}\t\n\r]/gu)?.length ?? 0;
  return controlCount > 4 && controlCount > sample.length * 0.05;
}

/** Recognizes the format from `text`. The extension only settles what the text leaves open. */
export function detectFormat(text: string, extension: string, t: TFunction): TextFormat {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  if (sample === '') throw new ImportRefusedError(t('fileImport.refusals.empty'));
  if (isBinary(sample)) throw new ImportRefusedError(t('fileImport.refusals.notText'));

  if (sample.startsWith('<')) {
    if (/<(\w+:)?gpx[\s>]/i.test(sample)) return 'gpx';
    if (/<opml[\s>]/i.test(sample)) return 'opml';
    if (/^<(\?xml|!doctype|html)/i.test(sample) || /^(gpx|opml|xml)$/.test(extension)) {
      throw new ImportRefusedError(t('fileImport.refusals.otherMarkup'));
    }
  }
  if (/^(\[\s*)?\{\s*"|^\{\\rtf|^BEGIN:V/.test(sample)) {
    throw new ImportRefusedError(t('fileImport.refusals.otherFormat'));
  }
  const lines = sample.split(/[\r\n]+/);
  const listLineCount = lines.filter(isListLine).length;
  if (listLineCount === 0 && lines.some((line) => TABLE_RULE_PATTERN.test(line))) return 'csv';
  if (/^(md|markdown)$/.test(extension)) return 'markdown';

  const likelihood = getTableLikelihood(sample);
  if (likelihood === 'namedColumns') return 'csv';
  if (listLineCount * 3 >= lines.length) return 'markdown';
  return likelihood === 'regularColumns' || /^[ct]sv$/.test(extension) ? 'csv' : 'text';
}
