import fs from 'node:fs';
import { getPuzzles } from '../../../global/collection';
import { updateSettings, useSettingsStore } from '../../../global/settings';
import { startTestApp } from '../../support/app';
import { createNodeDevice } from '../../support/node-device';
import { buildPuzzles } from '../../support/puzzles';

function getDatabasePath(device) {
  return `${device.files.rootDirectory}/jigshelf.db`;
}

test('a fresh install has the default settings', async () => {
  await startTestApp();

  expect(useSettingsStore.getState()).toEqual({
    theme: 'system',
    language: 'system',
    sortKey: 'number',
    groupKey: 'none',
    layout: 'list',
    backupSavedAt: null,
    backupSharedAt: null,
  });
});

test('puzzles survive a restart', async () => {
  const puzzles = buildPuzzles([{ title: 'Old Mill', boxNumber: '007' }, { title: 'Étagère 🧩' }]);
  const { device } = await startTestApp({ puzzles });

  await startTestApp({ device });

  expect(getPuzzles()).toEqual(puzzles);
});

test('settings survive a restart', async () => {
  const settings = {
    theme: 'dark',
    language: 'de',
    sortKey: 'year',
    groupKey: 'series',
    layout: 'grid',
  };
  const { device } = await startTestApp();
  await updateSettings(settings);
  await startTestApp();

  await startTestApp({ device });

  expect(useSettingsStore.getState()).toMatchObject(settings);
});

test('a database from a newer version is refused and left unchanged', async () => {
  const { device, database } = await startTestApp({ puzzles: buildPuzzles([{}]) });
  await database.runExclusive((connection) => connection.execAsync('PRAGMA user_version = 99'));
  const bytesBefore = fs.readFileSync(getDatabasePath(device));

  await expect(startTestApp({ device })).rejects.toMatchObject({ code: 'databaseTooNew' });

  expect(fs.readFileSync(getDatabasePath(device)).equals(bytesBefore)).toBe(true);
});

test('a corrupt database is reported and never wiped', async () => {
  const device = createNodeDevice();
  const content = 'not a database '.repeat(500);
  fs.writeFileSync(getDatabasePath(device), content);

  await expect(startTestApp({ device })).rejects.toMatchObject({ code: 'databaseUnreadable' });

  expect(fs.readFileSync(getDatabasePath(device), 'utf8')).toBe(content);
});

test('Retry opens the collection once the failure has passed', async () => {
  const puzzles = buildPuzzles([{}]);
  const { device } = await startTestApp({ puzzles });
  jest.spyOn(device, 'openConnection').mockRejectedValueOnce(new Error('database is locked'));
  await expect(startTestApp({ device })).rejects.toMatchObject({ code: 'databaseUnreadable' });

  await startTestApp({ device });

  expect(getPuzzles()).toEqual(puzzles);
});
