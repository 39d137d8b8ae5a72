import { openDatabaseAsync } from 'expo-sqlite';
import { openConnection } from '../../../device/database';
import { describePlatform } from '../../support/native/platforms';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('opens the file name under which installed apps keep their data', async () => {
  await openConnection();
  expect(openDatabaseAsync).toHaveBeenCalledWith('jigshelf.db', expect.anything());
});

test('a failed write reports its own error, although finalizing it fails too', async () => {
  const statement = {
    executeAsync: jest.fn().mockRejectedValue(new Error('database or disk is full')),
    finalizeAsync: jest.fn().mockRejectedValue(new Error('Error finalizing statement')),
  };
  openDatabaseAsync.mockResolvedValueOnce({ prepareAsync: async () => statement });
  const connection = await openConnection();

  await expect(connection.runAsync('DELETE FROM puzzles', [])).rejects.toThrow('disk is full');
  expect(statement.finalizeAsync).toHaveBeenCalled();
});

describePlatform('android', () => {
  test('does not share the native connection of an earlier activity', async () => {
    await openConnection();
    expect(openDatabaseAsync).toHaveBeenCalledWith(expect.anything(), { useNewConnection: true });
  });
});
