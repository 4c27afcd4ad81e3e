import fs from 'fs';
import path from 'path';
import {
  getRejectionAfter,
  installNativeStubs,
  PLATFORMS,
} from './nativeStubs';

const TIMEOUT_MS = 60000;

describe.each(PLATFORMS)('database on %s', platform => {
  let nativeStubs, sqlite, filePath, services;

  beforeEach(() => {
    // The library keeps the setImmediate that it finds when it loads.
    jest.useFakeTimers({ advanceTimers: 1 });
    nativeStubs = installNativeStubs(platform);
    sqlite = nativeStubs.modules.SQLite;
    filePath = path.join(sqlite.directory, 'lendtag.db');
    services = require('../../src/api/support/guardedServices').guardServices({
      ...require('../../src/device/clock'),
      ...require('../../src/device/database'),
      ...require('../../src/device/databaseFiles'),
    });
  });

  const openDatabase = () => services.openDatabase('lendtag.db');

  async function openWithTable() {
    const database = await openDatabase();
    await database.execute('CREATE TABLE tags (name TEXT UNIQUE)');
    return database;
  }

  async function openWithUncommittedRow() {
    const database = await openWithTable();
    await database.execute('BEGIN IMMEDIATE');
    await insertTag(database, 'LAP-0142');
    return database;
  }

  const insertTag = (database, name) =>
    database.execute('INSERT INTO tags VALUES (?)', [name]);

  const selectTags = async database =>
    (await database.execute('SELECT name FROM tags ORDER BY rowid')).map(
      row => row.name,
    );

  /** Holds back the next native call. Returns the function that runs it. */
  function deferNextStatement() {
    const executeBatch = sqlite.backgroundExecuteSqlBatch;
    const spy = jest
      .spyOn(sqlite, 'backgroundExecuteSqlBatch')
      .mockImplementationOnce(() => {});
    return () => executeBatch(...spy.mock.calls[0]);
  }

  test('keeps committed text and NULL across a reopen', async () => {
    const database = await openWithUncommittedRow();
    for (const name of ["Zoë's 📷", '', null]) {
      expect(await insertTag(database, name)).toEqual([]);
    }
    await database.execute('PRAGMA user_version = 3');
    await database.execute('COMMIT');
    await database.close();

    const reopened = await openDatabase();
    expect(await selectTags(reopened)).toEqual([
      'LAP-0142',
      "Zoë's 📷",
      '',
      null,
    ]);
    expect(await reopened.execute('PRAGMA user_version')).toEqual([
      { user_version: 3 },
    ]);
  });

  test('binds query parameters with the types of the platform', async () => {
    const database = await openDatabase();
    const rows = await database.execute(
      'SELECT typeof(?) AS numberType, typeof(?) AS nullType',
      [142, null],
    );
    expect(rows).toEqual([
      platform === 'android'
        ? { numberType: 'text', nullType: 'text' }
        : { numberType: 'real', nullType: 'null' },
    ]);
  });

  test("rejects with an Error that holds SQLite's text, then continues", async () => {
    const database = await openWithUncommittedRow();
    const duplicate = insertTag(database, 'LAP-0142');
    await expect(duplicate).rejects.toBeInstanceOf(Error);
    await expect(duplicate).rejects.toThrow('UNIQUE constraint failed');
    expect(await selectTags(database)).toEqual(['LAP-0142']);
  });

  test('keeps nothing of a transaction that fills the disk', async () => {
    const database = await openWithUncommittedRow();
    sqlite.query('PRAGMA max_page_count = 8');
    await expect(insertTag(database, 'x'.repeat(100000))).rejects.toThrow(
      'database or disk is full',
    );
    // SQLite has rolled back by itself, so callers must tolerate this failure.
    await expect(database.execute('ROLLBACK')).rejects.toThrow(
      'no transaction',
    );
    expect(await selectTags(database)).toEqual([]);
  });

  test('opens on a retry after a failed open', async () => {
    fs.mkdirSync(filePath);
    await expect(openDatabase()).rejects.toThrow('SQLite open failed');
    fs.rmdirSync(filePath);
    expect(await selectTags(await openWithTable())).toEqual([]);
  });

  test('opens on a retry after an open whose callback never comes', async () => {
    jest.spyOn(sqlite, 'open').mockImplementationOnce(() => {});
    const error = await getRejectionAfter(TIMEOUT_MS, openDatabase());
    expect(error.message).toMatch('timed out: call=openDatabase');
    expect(await selectTags(await openWithTable())).toEqual([]);
  });

  test('reports a damaged page from execute', async () => {
    await (await openWithTable()).close();
    fs.writeFileSync(filePath, fs.readFileSync(filePath).fill(0xff, 4096));
    await expect(selectTags(await openDatabase())).rejects.toThrow('malformed');
  });

  test('reports a corrupt file, and archives it with its journals', async () => {
    const suffixes = ['', '-journal', '-shm', '-wal'];
    suffixes.forEach(suffix =>
      fs.writeFileSync(filePath + suffix, 'damaged '.repeat(200)),
    );
    await expect(openDatabase()).rejects.toThrow('not a database');

    await services.databaseFiles.archiveFile('lendtag.db');
    expect(nativeStubs.listFiles()).toEqual(
      suffixes.map(suffix =>
        expect.stringMatching(`/archives/\\d+/lendtag.db${suffix}$`),
      ),
    );
    expect(await selectTags(await openWithTable())).toEqual([]);

    await services.databaseFiles.deleteArchives();
    await services.databaseFiles.deleteArchives();
    expect(fs.readdirSync(sqlite.directory)).toEqual(['lendtag.db']);
  });

  test('rejects a failure of the whole native call, then continues', async () => {
    const database = await openWithTable();
    jest
      .spyOn(sqlite, 'backgroundExecuteSqlBatch')
      .mockImplementationOnce((batch, onSuccess, onError) =>
        onError("couldn't add to queue"),
      );
    await expect(selectTags(database)).rejects.toThrow("couldn't add to queue");
    expect(await selectTags(database)).toEqual([]);
  });

  test('isolates a closed connection from its successor', async () => {
    const closed = await openWithTable();
    await closed.close();
    const reopened = await openDatabase();
    await expect(insertTag(closed, 'LAP-0142')).rejects.toThrow('closed');
    await closed.close();
    expect(await selectTags(reopened)).toEqual([]);
  });

  test('reports a slow COMMIT as committed', async () => {
    const database = await openWithUncommittedRow();
    const runStatement = deferNextStatement();
    const commit = database.execute('COMMIT');
    expect(await getRejectionAfter(TIMEOUT_MS / 2, commit)).toBeNull();
    await runStatement();
    await commit;
    expect(await selectTags(await openDatabase())).toEqual(['LAP-0142']);
  });

  test('never commits a statement that completes after its timeout', async () => {
    const database = await openWithUncommittedRow();
    const runStatement = deferNextStatement();
    await getRejectionAfter(TIMEOUT_MS, insertTag(database, 'CAM-0003'));
    await expect(openDatabase()).rejects.toThrow('in progress');

    await runStatement();
    await expect(database.execute('COMMIT')).rejects.toThrow('timed out');
    expect(await selectTags(await openDatabase())).toEqual([]);
  });
});
