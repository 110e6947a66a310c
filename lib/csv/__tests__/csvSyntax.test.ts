import { importFile, readFileContent } from '@/test/importFile';

const CLEAN_FILE = 'Date,Payee,Amount\n2026-03-14,"Café €, Rémy",-1234.50\n2026-03-15,Salary,900\n';
const CLEAN_ROWS = [
  { date: '2026-03-14', title: 'Café €, Rémy', amount: '-1234.50' },
  { date: '2026-03-15', title: 'Salary', amount: '900.00' },
];

test.each<[string, string | Uint8Array]>([
  ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le').swap16()],
  ['UTF-16 without a byte order mark', Buffer.from(CLEAN_FILE, 'utf16le')],
  ['windows-1252', Buffer.from(CLEAN_FILE.replace('€', '\x80'), 'latin1')],
  ['decomposed accents', CLEAN_FILE.normalize('NFD')],
  ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['CR', CLEAN_FILE.replaceAll('\n', '\r')],
  ['mixed line endings', CLEAN_FILE.replace('\n', '\r\n')],
  ['no final line break', CLEAN_FILE.trim()],
  ['empty rows', CLEAN_FILE.replaceAll('\n', '\n,,\n\n')],
  ['a title above the header', `My bank\n\nAccount,1234\n${CLEAN_FILE}`],
  ['an upper-case header', CLEAN_FILE.replace('Date,Payee,Amount', 'DATE, PAYEE ,AMOUNT')],
  ['no header', CLEAN_FILE.replace('Date,Payee,Amount\n', '')],
  ['a space before a quote', CLEAN_FILE.replace(',"', ', "')],
  ['a row of totals', `${CLEAN_FILE}Total,,-334.50\n`],
  ['a repeated header', `${CLEAN_FILE}Date,Payee,Amount\n`],
  ['a code fence', `\`\`\`csv\n${CLEAN_FILE}\`\`\`\n`],
  ['a sep= line', `sep=,\n${CLEAN_FILE}`],
  ['tabs', 'Date\tPayee\tAmount\n2026-03-14\tCafé €, Rémy\t-1,234.50\n2026-03-15\tSalary\t900\n'],
  ['semicolons', 'Date;Payee;Amount\n14.03.2026;Café €, Rémy;-1.234,50\n15.03.2026;Salary;900\n'],
])('a statement with %s gives the same items as a clean one', async (_quirk, content) => {
  const { rows, errors, openQuestions } = await importFile(content);

  expect(rows).toMatchObject(CLEAN_ROWS);
  expect([...errors, ...openQuestions]).toEqual([]);
});

test('a file without an extension is recognized as CSV', async () => {
  expect((await importFile(CLEAN_FILE, { fileName: 'document' })).rows).toMatchObject(CLEAN_ROWS);
});

test('an accent after 100 kB of ASCII decides the encoding', async () => {
  const content = Buffer.from(`title\n${`${'x'.repeat(999)}\n`.repeat(100)}Café\n`, 'latin1');

  expect((await importFile(content)).items.at(-1)?.title).toBe('Café');
});

test('a chosen encoding replaces the detected one', async () => {
  const content = Buffer.from('title\n\xCC\xE8\xF0\n', 'latin1');

  expect((await importFile(content, { encoding: 'windows-1251' })).items[0]?.title).toBe('Мир');
});

test('row numbers count the title, empty rows and a multi-line cell as a spreadsheet does', async () => {
  const content =
    'Report\n\ntitle,amount,date\n"Two\nlines",1,2026-01-01\n\nBad,12..40,2026-01-02\n';

  const { errors, items } = await importFile(content);

  expect(errors).toEqual([{ row: 6, message: 'amount: “12..40” is not an amount.' }]);
  expect(items).toHaveLength(1);
});

test('a row with an unclosed quote fails alone', async () => {
  const { errors, items } = await importFile('title,content\nTent,\n"Stove,gas\nMap,\n');

  expect(errors.map(({ row }) => row)).toEqual([3]);
  expect(items.map(({ title }) => title)).toEqual(['Tent', 'Map']);
});

test('a row with an unquoted thousands separator fails instead of shifting its cells', async () => {
  const { errors } = await importFile(
    'title,amount,date\nRent,1,200.00,2026-01-01\nTea,3.50,2026-01-02\n',
  );

  expect(errors).toEqual([{ row: 2, message: expect.stringContaining('4 cells') }]);
});

test('one column without a header keeps its first row, even if it could be a column name', async () => {
  expect((await importFile('Car\nBoat\nBike\n')).items).toHaveLength(3);
});

test('a transaction that reads "Check, Deposit" is not taken for the header', async () => {
  const content = '01/15/2026,-5.00,Tea,Card,Shop\n01/16/2026,20.00,Check,Deposit,Branch\n';

  expect((await importFile(content)).items).toHaveLength(2);
});

test('an unknown first row of text is read as the header, with a notice', async () => {
  const { items, notices } = await importFile('Bird,Habitat\nPuffin,Cliffs\n');

  expect(items).toMatchObject([{ title: 'Puffin', content: 'Habitat: Cliffs' }]);
  expect(notices).toContainEqual(expect.stringContaining('was read as column names'));
});

test('turning the header off loads the first row', async () => {
  expect(
    (await importFile('Gannet,Islands\nPuffin,Cliffs\n', { hasHeader: false })).items,
  ).toHaveLength(2);
});

test.each([
  ['inside quotes', 'title,content\nTent,"Two-per'],
  ['between cells', 'date,title,amount,memo\n2026-01-01,Tea,1,\n2026-01-02,Jam,2,\n2026-01-03,Br'],
])('a file that is cut off %s is refused', async (_position, content) => {
  expect(await readFileContent(content)).toEqual({
    status: 'refused',
    message: expect.stringContaining('cut off'),
  });
});

test.each([
  ['LF', '\n'],
  ['CRLF', '\r\n'],
])('a %s file of many batches keeps every multi-line cell whole', async (_name, lineBreak) => {
  const notes = [...Array.from({ length: 3000 }, (_, index) => index % 50), 90_000].map(
    (length) => `a${lineBreak}${'b'.repeat(length)}"c`,
  );
  const lines = notes.map((note) => `Tent,"${note.replace('"', '""')}"`);

  const { items } = await importFile(['title,content', ...lines, 'Map,end', ''].join(lineBreak));

  expect(items.map(({ content }) => content)).toEqual([...notes, 'end']);
});
