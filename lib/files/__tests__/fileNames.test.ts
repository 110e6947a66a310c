import { t } from '@/locales/i18n';

import { createUniqueFileName, getRenameError } from '../fileNames';

test.each([
  ['../../etc/passwd', 'etc passwd'],
  ['a\\b:c.csv', 'a b c.csv'],
  ['..', 'Puffling'],
  ['', 'Puffling'],
  ['Trip 2027.06', 'Trip 2027.06'],
])('the name "%s" is stored as "%s"', (name, expectedName) => {
  expect(createUniqueFileName(name, [])).toBe(expectedName);
});

test('a name that is used in another letter case gets the next copy number', () => {
  expect(createUniqueFileName('Trip.csv', ['trip.CSV', 'Trip (2).csv'])).toBe('Trip (3).csv');
});

test('a name of 80 emoji fits in 255 bytes', () => {
  const fileName = createUniqueFileName(`${'🐧'.repeat(80)}.puffling`, []);

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test.each([
  ['', 'Enter a name.'],
  ['a/b', t('files.documents.nameInvalid')],
  ['OTHER', t('files.documents.nameTaken')],
  ['trip', undefined],
])('renaming Trip.csv to "%s" gives the error %s', (baseName, expectedError) => {
  expect(getRenameError('Trip.csv', baseName, ['Trip.csv', 'Other.csv'], t)).toBe(expectedError);
});
