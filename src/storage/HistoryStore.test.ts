import { HistoryFullError, HistoryStore, MAX_HISTORY_BYTES } from './HistoryStore';
import { MemoryStorage } from '../../dev/MemoryStorage';
import { createRecord } from '../../test/fixtures/createRecord';

const KEY = 'history.v1';
const BACKUP_KEY = 'history.v1.backup.0';
const [first, second, third, added] = ['First', 'Second', 'Third', 'Added'].map((title) =>
  createRecord(title),
);

function createStore(storedValue) {
  const storage = new MemoryStorage();
  storage.values.set(
    KEY,
    typeof storedValue === 'string' ? storedValue : JSON.stringify(storedValue),
  );
  const onChange = jest.fn();
  const readStored = () => JSON.parse(storage.values.get(KEY));
  return { store: new HistoryStore(storage, onChange), storage, onChange, readStored };
}

describe('changes', () => {
  test('concurrent changes all take effect', async () => {
    const { store, readStored } = createStore([first, second]);
    await Promise.all([
      store.addRecord(third),
      store.deleteRecord(first.id),
      store.renameRecord(second.id, 'Renamed'),
      store.addRecord(added),
    ]);
    expect(readStored().map((record) => record.title)).toEqual(['Added', 'Third', 'Renamed']);
  });

  test('a rename changes only the title and updatedAt', async () => {
    const record = { ...first, fieldFromLaterVersion: 1 };
    const { store, readStored } = createStore([record]);
    await store.renameRecord(record.id, 'Renamed');
    expect(readStored()).toEqual([
      { ...record, title: 'Renamed', updatedAt: expect.not.stringMatching(record.updatedAt) },
    ]);
  });

  test('undo restores the position after a later save', async () => {
    const { store, readStored } = createStore([first, second, third]);
    const deletion = await store.deleteRecord(second.id);
    await store.addRecord(added);
    await store.undoDeletion(deletion);
    expect(readStored()).toEqual([added, first, second, third]);
  });

  test('a repeated delete removes no other record', async () => {
    const { store, readStored } = createStore([first, second]);
    await Promise.all([store.deleteRecord(first.id), store.deleteRecord(first.id)]);
    expect(readStored()).toEqual([second]);
  });

  test('a repeated undo restores one copy', async () => {
    const { store, readStored } = createStore([first]);
    const deletion = await store.deleteRecord(first.id);
    await Promise.all([store.undoDeletion(deletion), store.undoDeletion(deletion)]);
    expect(readStored()).toEqual([first]);
  });
});

describe('storage failures', () => {
  test('nothing is written after a failed read', async () => {
    const { store, storage, readStored } = createStore([first]);
    storage.unreadableKeys = [KEY];
    await expect(store.addRecord(added)).rejects.toThrow('read failure');
    expect(readStored()).toEqual([first]);
  });

  test('a save after a failed launch read keeps the stored records', async () => {
    const { store, storage, readStored } = createStore([first]);
    storage.unreadableKeys = [KEY];
    await store.loadRecords();
    storage.unreadableKeys = [];
    await store.addRecord(added);
    expect(readStored()).toEqual([added, first]);
  });

  test('a failed change is not written by a later one', async () => {
    const { store, storage, readStored } = createStore([first]);
    storage.unwritableKeys = [KEY];
    await expect(store.deleteRecord(first.id)).rejects.toThrow('write failure');
    storage.unwritableKeys = [];
    await store.addRecord(added);
    expect(readStored()).toEqual([added, first]);
  });

  test('the list does not update after a failed write', async () => {
    const { store, storage, onChange } = createStore([first]);
    storage.unwritableKeys = [KEY];
    await expect(store.addRecord(added)).rejects.toThrow('write failure');
    expect(onChange).not.toHaveBeenCalled();
  });
});

describe.each([
  ['null', null],
  ['an unknown box', { ...second, input: { ...second.input, boxId: 'unknown' } }],
  ['a negative count', { ...second, input: { ...second.input, egcCount: -1 } }],
  ['an invalid date', { ...second, createdAt: 'yesterday' }],
])('an invalid record: %s', (_description, invalidRecord) => {
  test('hides no other record', async () => {
    const { store, onChange } = createStore([first, invalidRecord, third]);
    await store.loadRecords();
    expect(onChange).toHaveBeenCalledWith({
      status: 'ready',
      records: [first, third],
      hasInvalidData: true,
    });
  });

  test('is preserved by a change', async () => {
    const { store, readStored } = createStore([first, invalidRecord, third]);
    await store.deleteRecord(first.id);
    expect(readStored()).toEqual([invalidRecord, third]);
  });
});

describe.each(['[{"id":"trunc', '{"not":"an array"}'])('corrupt text: %s', (corruptText) => {
  test('is copied to a backup key by a save', async () => {
    const { store, storage, readStored } = createStore(corruptText);
    await store.addRecord(added);
    expect(storage.values.get(BACKUP_KEY)).toBe(corruptText);
    expect(readStored()).toEqual([added]);
  });

  test('is not replaced if the backup fails', async () => {
    const { store, storage } = createStore(corruptText);
    storage.unwritableKeys = [BACKUP_KEY];
    await expect(store.addRecord(added)).rejects.toThrow('write failure');
    expect(storage.values.get(KEY)).toBe(corruptText);
  });

  test('does not replace an earlier backup', async () => {
    const { store, storage } = createStore(corruptText);
    storage.values.set(BACKUP_KEY, 'earlier');
    await store.addRecord(added);
    expect([...storage.values.values()]).toEqual(expect.arrayContaining(['earlier', corruptText]));
  });

  test('is removed with its backups by delete-all', async () => {
    const { store, storage } = createStore(corruptText);
    storage.values.set(BACKUP_KEY, 'earlier');
    await store.addRecord(added);
    await store.deleteAllRecords();
    expect(storage.values.size).toBe(0);
  });
});

describe('size limit', () => {
  /** A history that reaches `byteCount` bytes when `added` is saved, in two-byte characters. */
  function createHistoryOfSize(byteCount) {
    const paddingByteCount = byteCount - Buffer.byteLength(JSON.stringify([added, first, '']));
    return [first, 'é'.repeat(paddingByteCount / 2) + 'e'.repeat(paddingByteCount % 2)];
  }

  test('a save that reaches the limit succeeds', async () => {
    const { store, storage } = createStore(createHistoryOfSize(MAX_HISTORY_BYTES));
    await store.addRecord(added);
    expect(Buffer.byteLength(storage.values.get(KEY))).toBe(1_800_000);
  });

  test('a save one byte past the limit is refused and evicts nothing', async () => {
    const history = createHistoryOfSize(MAX_HISTORY_BYTES + 1);
    const { store, readStored } = createStore(history);
    await expect(store.addRecord(added)).rejects.toThrow(HistoryFullError);
    expect(readStored()).toEqual(history);
  });

  test('delete and undo work past the limit', async () => {
    const history = createHistoryOfSize(MAX_HISTORY_BYTES + 10_000);
    const { store, readStored } = createStore(history);
    await store.undoDeletion(await store.deleteRecord(first.id));
    expect(readStored()).toEqual(history);
  });

  test('1,000 ordinary records fit', async () => {
    const { store, readStored } = createStore(
      Array.from({ length: 999 }, () => createRecord('T'.repeat(60))),
    );
    await store.addRecord(added);
    expect(readStored()).toHaveLength(1000);
  });
});
