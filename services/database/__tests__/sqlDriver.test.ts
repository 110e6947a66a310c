import { createSqliteRepository } from '@/test/fakes/createSqliteRepository';

test('a statement issued during a failing transaction is not rolled back with it', async () => {
  const { driver } = await createSqliteRepository();
  await driver.runScript('CREATE TABLE notes (text TEXT)');

  const transactionResult = driver.runTransaction(async (transaction) => {
    await transaction.run('INSERT INTO notes VALUES (?)', ['inside']);
    throw new Error('Disk full');
  });
  const statementResult = driver.run('INSERT INTO notes VALUES (?)', ['outside']);

  await expect(transactionResult).rejects.toThrow('Disk full');
  await statementResult;
  expect(await driver.query('SELECT text FROM notes', [])).toEqual([{ text: 'outside' }]);
});
