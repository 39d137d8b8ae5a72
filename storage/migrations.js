import { AppError } from '../catalog/errors';
import { runTransaction } from './transaction';

// Migration N upgrades schema version N - 1 to N. Append new ones; never edit a released one.
const MIGRATIONS = [
  {
    version: 1,
    sql: `
      CREATE TABLE puzzles (
        id             TEXT NOT NULL PRIMARY KEY,
        catalog_number INTEGER NOT NULL UNIQUE CHECK (catalog_number BETWEEN 1 AND 999999),
        title          TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
        series         TEXT CHECK (length(series) BETWEEN 1 AND 80),
        year           INTEGER CHECK (year >= 1700),
        piece_count    INTEGER CHECK (piece_count BETWEEN 1 AND 60000),
        manufacturer   TEXT CHECK (length(manufacturer) BETWEEN 1 AND 80),
        box_number     TEXT CHECK (length(box_number) BETWEEN 1 AND 30),
        notes          TEXT CHECK (length(notes) BETWEEN 1 AND 5000),
        status         TEXT NOT NULL CHECK (status IN ('not_started', 'in_progress', 'completed')),
        started_at     TEXT,
        completed_at   TEXT CHECK (completed_at >= started_at),
        image_source   TEXT NOT NULL,
        image_url      TEXT,
        image_file     TEXT,
        created_at     TEXT NOT NULL,
        updated_at     TEXT NOT NULL,
        CHECK (
          (image_source = 'none' AND image_url IS NULL AND image_file IS NULL)
          OR (image_source = 'gallery' AND image_url IS NULL AND image_file IS NOT NULL)
          OR (image_source = 'url' AND image_url IS NOT NULL)
        )
      ) STRICT;
      CREATE UNIQUE INDEX puzzles_image_file ON puzzles (image_file) WHERE image_file IS NOT NULL;

      CREATE TABLE settings (
        id               INTEGER PRIMARY KEY CHECK (id = 1),
        theme            TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark')),
        language         TEXT NOT NULL DEFAULT 'system'
                         CHECK (language IN ('system', 'en', 'de', 'fr', 'es')),
        sort_key         TEXT NOT NULL DEFAULT 'number'
                         CHECK (sort_key IN ('number', 'name_asc', 'name_desc', 'pieces', 'year', 'recent')),
        group_key        TEXT NOT NULL DEFAULT 'none' CHECK (group_key IN ('none', 'status', 'series')),
        layout           TEXT NOT NULL DEFAULT 'list' CHECK (layout IN ('list', 'grid')),
        backup_saved_at  TEXT,
        backup_shared_at TEXT
      ) STRICT;
      INSERT INTO settings (id) VALUES (1);

      CREATE TABLE editor_draft (
        id   INTEGER PRIMARY KEY CHECK (id = 1),
        json TEXT NOT NULL CHECK (json_valid(json))
      ) STRICT;
    `,
  },
];

const SUPPORTED_VERSION = MIGRATIONS.at(-1).version;

/**
 * Applies each pending migration in its own transaction. Returns the schema version found on entry,
 * which is 0 for a new database. Throws `databaseTooNew` without writing if that version is unknown.
 */
export async function migrateDatabase(connection) {
  const { user_version: storedVersion } = await connection.getFirstAsync('PRAGMA user_version');
  if (storedVersion > SUPPORTED_VERSION) {
    throw new AppError('databaseTooNew', { storedVersion, supportedVersion: SUPPORTED_VERSION });
  }
  for (const { version, sql } of MIGRATIONS.slice(storedVersion)) {
    await runTransaction(connection, () =>
      connection.execAsync(`${sql} PRAGMA user_version = ${version};`),
    );
  }
  return storedVersion;
}
