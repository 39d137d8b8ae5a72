import { openDatabaseAsync } from 'expo-sqlite';
import { openConnection } from '../../../device/database';
import { describePlatform } from '../../support/native/platforms';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('opens the file name under which installed apps keep their data', async () => {
  await openConnection();
  expect(openDatabaseAsync).toHaveBeenCalledWith('jigshelf.db', expect.anything());
});

describePlatform('android', () => {
  test('does not share the native connection of an earlier activity', async () => {
    await openConnection();
    expect(openDatabaseAsync).toHaveBeenCalledWith(expect.anything(), { useNewConnection: true });
  });
});
