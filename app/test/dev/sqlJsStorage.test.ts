import { createSqlJsStorage } from '../../dev/node/sqlJsStorage';

async function createStorageWithTable() {
  const storage = createSqlJsStorage();
  const connection = await storage.openConnection();
  await connection.executeScript('CREATE TABLE items (value)');
  return { storage, connection };
}

test('a new connection sees only what the previous one committed', async () => {
  const { storage, connection } = await createStorageWithTable();
  await connection.executeScript(
    'INSERT INTO items VALUES (1); BEGIN; INSERT INTO items VALUES (2)',
  );

  const nextConnection = await storage.openConnection();

  expect(await nextConnection.queryRows('SELECT value FROM items', [])).toEqual([{ value: 1 }]);
});

test('a write that needs a new page fails while the disk is full', async () => {
  const { storage, connection } = await createStorageWithTable();

  storage.setDiskFull(true);

  await expect(connection.execute('INSERT INTO items VALUES (zeroblob(9000))', [])).rejects.toThrow(
    /full/,
  );
});
