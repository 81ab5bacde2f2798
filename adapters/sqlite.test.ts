import { openDatabaseAsync } from 'expo-sqlite';

import { sqlite } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const SQL = 'SELECT ? AS value';

async function openConnection() {
  const prepareAsync = jest.fn(async () => ({
    executeAsync: async ([value]) => ({ getAllAsync: async () => [{ value }] }),
  }));
  openDatabaseAsync.mockResolvedValue({ prepareAsync });
  return { connection: await sqlite.openDatabase('user.db'), prepareAsync };
}

test('a repeated statement is prepared once', async () => {
  const { connection, prepareAsync } = await openConnection();

  await connection.query(SQL, [1]);
  await connection.query(SQL, [2]);

  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

test('a second connection prepares its own statements', async () => {
  const first = await openConnection();
  const second = await openConnection();

  await first.connection.query(SQL, [1]);
  await second.connection.query(SQL, [1]);

  expect(second.prepareAsync).toHaveBeenCalledTimes(1);
});

test('a statement that failed is replaced on the next call', async () => {
  const { connection, prepareAsync } = await openConnection();
  prepareAsync.mockResolvedValueOnce({
    executeAsync: () => Promise.reject(new Error('database or disk is full')),
    finalizeAsync: () => Promise.reject(new Error('error finalizing statement')),
  });
  await expect(connection.query(SQL, [1])).rejects.toThrow('database or disk is full');

  expect(await connection.query(SQL, [1])).toEqual([{ value: 1 }]);
});
