import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { createCsvTable } from '@/lib/csv/writeCsv';
import type { ListContents } from '@/lib/files/listContents';
import { withListCurrency } from '@/lib/i18n/createFormatContext';
import type { FormatContext } from '@/lib/i18n/formatContext';
import { getOpenQuestionMessages, readTextFile } from '@/lib/import/readTextFile';
import { UNIT_PRESETS } from '@/lib/units/units';
import { t } from '@/locales/i18n';

const formatContext: FormatContext = {
  t,
  languageTag: 'en-US',
  decimalSeparator: '.',
  uses24HourClock: false,
  currency: 'USD',
  units: UNIT_PRESETS.us,
  now: new Date(),
};

function describeList(contents: ListContents) {
  const { list, sections, items } = contents;
  const sectionsById = new Map(sections.map((section) => [section.id, section]));
  const exportRows = items.map((item) => ({
    item,
    section: sectionsById.get(item.sectionId ?? ''),
  }));
  const listContext = withListCurrency(formatContext, list.currency);
  const { header, rows } = createCsvTable(contents, exportRows, listContext);

  // The time of this run is not from the file, and would make two previews of it differ.
  const runTime = formatContext.now.toISOString();
  const describeRow = (cells: string[]) =>
    Object.fromEntries(
      header.flatMap((name, index) => (cells[index] === runTime ? [] : [[name, cells[index]]])),
    );
  return { name: list.name, type: list.type, rows: rows.map(describeRow) };
}

async function previewImport(filePath: string | undefined) {
  if (!filePath) throw new Error('Usage: npm run -s preview-import -- FILE');
  // npm runs scripts in the package root, and keeps the caller's directory in INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '.', filePath));
  const context = { formatContext, createId: randomUUID };
  const result = await readTextFile(bytes, path.basename(filePath), {}, context);
  if (result.status !== 'read')
    throw new Error(result.status === 'refused' ? result.message : result.status);

  const notices = [...getOpenQuestionMessages(result), ...result.notices];
  console.log(
    JSON.stringify(
      { lists: result.lists.map(describeList), errors: result.errors, notices },
      null,
      2,
    ),
  );
}

previewImport(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
