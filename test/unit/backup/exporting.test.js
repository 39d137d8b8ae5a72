import fs from 'node:fs';
import path from 'node:path';
import '../../support/zip-entry';
import {
  discardExport,
  exportArchive,
  exportCsv,
  saveExport,
  shareExport,
} from '../../../global/backup-export';
import { getServices } from '../../../global/services';
import { useSettingsStore } from '../../../global/settings';
import { startTestApp } from '../../support/app';
import { exportBytes, listCacheFiles, storePhoto, storePuzzles } from '../../support/backup';
import { createNodeDevice } from '../../support/node-device';

let sharing;

beforeEach(() => {
  const savedFiles = new Map();
  async function addFile(uri) {
    if (savedFiles.has(path.basename(uri))) return false;
    savedFiles.set(path.basename(uri), fs.readFileSync(uri));
    return true;
  }
  sharing = { shareFile: jest.fn(), pickDirectory: async () => ({ addFile }) };
  return startTestApp({ device: createNodeDevice({ sharing }) });
});

describe('Export CSV', () => {
  test('the file has a byte order mark, 15 columns and CRLF line endings', async () => {
    await storePuzzles([{ title: 'Fox, "Red"', pieceCount: 1000, boxNumber: '014' }]);

    expect(String(await exportBytes(exportCsv))).toBe(
      '\ufeffid,catalog_number,title,series,year,pieces,manufacturer,box_number,status,' +
        'started_at,completed_at,notes,image_url,created_at,updated_at\r\n' +
        '11111111-1111-4111-8111-000000000001,1,"Fox, ""Red""",,,1000,,014,not_started,,,,,' +
        '2027-01-08T12:00:00.000Z,2027-01-08T12:00:00.000Z\r\n',
    );
  });

  test.each(['=1+1', '+49', '@home', '-2 pieces\nsky'])(
    'a spreadsheet does not run %j',
    async (notes) => {
      await storePuzzles([{ notes }]);

      expect(String(await exportBytes(exportCsv))).toContain(`,"'${notes}",`);
    },
  );

  test('the result counts the rows and the photos that are left out', async () => {
    await storePuzzles([{}, await storePhoto('photo'), {}]);

    expect(await exportCsv()).toMatchObject({
      rowCount: 3,
      galleryPhotoCount: 1,
      exceedsImportLimit: false,
    });
  });

  test('a file that is too large to import again is flagged', async () => {
    await storePuzzles(Array(4200).fill({ notes: 'a'.repeat(5000) }));

    expect((await exportCsv()).exceedsImportLimit).toBe(true);
  });
});

describe.each([
  ['a CSV file', exportCsv, /^puzzles-\d{4}-\d\d-\d\d\.csv$/],
  ['a full backup', exportArchive, /^jigshelf-\d{4}-\d\d-\d\d\.zip$/],
])('%s', (_, exportFile, namePattern) => {
  beforeEach(() => storePuzzles([{}]));

  test('is saved under a name with the date', async () => {
    expect(await saveExport(await exportFile())).toMatch(namePattern);
  });

  test('is numbered when its name is taken', async () => {
    const file = await exportFile();
    await saveExport(file);
    await saveExport(file);

    expect(await saveExport(file)).toMatch(/-\d\d_3\.(csv|zip)$/);
  });

  test('leaves no file after Cancel', async () => {
    await expect(exportFile({ signal: AbortSignal.abort() })).rejects.toMatchObject({
      code: 'canceled',
    });

    expect(listCacheFiles()).toEqual([]);
  });

  test('leaves no file when the disk fills up', async () => {
    const { files } = getServices().device;
    const { openWriter } = files;
    const writeBytes = jest.fn().mockResolvedValueOnce().mockRejectedValue(new Error('ENOSPC'));
    files.openWriter = async (uri) => ({ ...(await openWriter(uri)), writeBytes });

    await expect(exportFile()).rejects.toMatchObject({ code: 'diskFull' });

    expect(listCacheFiles()).toEqual([]);
  });

  test('is deleted when it is discarded', async () => {
    await discardExport(await exportFile());

    expect(listCacheFiles()).toEqual([]);
  });

  test('stays readable for the app that it was shared with', async () => {
    const file = await exportFile();
    await shareExport(file, 'Backup');

    await discardExport(file);

    expect(fs.existsSync(sharing.shareFile.mock.calls[0][0])).toBe(true);
  });
});

describe('the date of the last full backup', () => {
  test.each([
    ['a saved backup', saveExport, exportArchive, expect.any(String), null],
    ['a shared backup', shareExport, exportArchive, null, expect.any(String)],
    ['a saved CSV file', saveExport, exportCsv, null, null],
  ])('is right after %s', async (_, deliverFile, exportFile, backupSavedAt, backupSharedAt) => {
    await deliverFile(await exportFile());

    expect(useSettingsStore.getState()).toMatchObject({ backupSavedAt, backupSharedAt });
  });

  test('stays empty when the directory picker is closed', async () => {
    sharing.pickDirectory = async () => null;

    expect(await saveExport(await exportArchive())).toBeNull();
    expect(useSettingsStore.getState().backupSavedAt).toBeNull();
  });
});
