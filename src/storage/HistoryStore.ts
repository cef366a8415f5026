import pLimit from 'p-limit';

import { hasHistoryBackup, removeHistoryBackups, writeHistoryBackup } from './historyBackups';
import { parseHistory, type HistoryEntry, type ParsedHistory } from './parseHistory';
import type { SavedCalc } from './schemas';
import { STORAGE_KEYS } from './storageKeys';
import type { KeyValueStorage } from '../services/KeyValueStorage';

/** Android writes a value over about 2 MB without an error and can then never read it. */
export const MAX_HISTORY_BYTES = 1_800_000;

export class HistoryFullError extends Error {
  override name = 'HistoryFullError';
}

export interface HistorySnapshot {
  status: 'loading' | 'ready' | 'readFailed';
  /** Newest first. */
  records: SavedCalc[];
  /** Storage also holds an invalid record, corrupt text or a backup of such text. */
  hasInvalidData: boolean;
}

export interface Deletion {
  record: SavedCalc;
  /** The position from the end, which saves do not shift. */
  olderEntryCount: number;
}

/**
 * Saved calculations. Every change is one queued read, change and write; it rejects if any step
 * fails, and the snapshot changes only after the write has succeeded.
 */
export class HistoryStore {
  private readonly storage: KeyValueStorage;
  private readonly onChange: (snapshot: HistorySnapshot) => void;
  private readonly enqueue = pLimit(1);
  /** Validation is most of the cost of a change, so unchanged text is not parsed again. */
  private cache: { text: string | null; history: ParsedHistory } | null = null;
  private hasBackup = false;

  constructor(storage: KeyValueStorage, onChange: (snapshot: HistorySnapshot) => void) {
    this.storage = storage;
    this.onChange = onChange;
  }

  /** Resolves with whether the read succeeded. A failure sets the status `readFailed`. */
  loadRecords(): Promise<boolean> {
    return this.enqueue(async () => {
      try {
        this.hasBackup = await hasHistoryBackup(this.storage);
        this.publishSnapshot(await this.readHistory());
        return true;
      } catch {
        this.onChange({ status: 'readFailed', records: [], hasInvalidData: false });
        return false;
      }
    });
  }

  addRecord(record: SavedCalc): Promise<void> {
    return this.changeEntries((entries) => {
      entries.unshift({ isValid: true, value: record });
    });
  }

  renameRecord(recordId: string, title: string): Promise<void> {
    return this.changeEntries((entries) => {
      const match = findRecord(entries, recordId);
      if (!match) return;
      const value = { ...match.record, title, updatedAt: new Date().toISOString() };
      entries[match.index] = { isValid: true, value };
    });
  }

  /** Resolves with null if the record is already deleted. */
  deleteRecord(recordId: string): Promise<Deletion | null> {
    return this.changeEntries((entries) => {
      const match = findRecord(entries, recordId);
      if (!match) return null;
      entries.splice(match.index, 1);
      return { record: match.record, olderEntryCount: entries.length - match.index };
    }, Infinity);
  }

  /** Exempt from the size limit, because a refusal would lose the record. */
  undoDeletion({ record, olderEntryCount }: Deletion): Promise<void> {
    return this.changeEntries((entries) => {
      if (findRecord(entries, record.id)) return;
      const index = Math.max(0, entries.length - olderEntryCount);
      entries.splice(index, 0, { isValid: true, value: record });
    }, Infinity);
  }

  deleteAllRecords(): Promise<void> {
    return this.enqueue(async () => {
      await removeHistoryBackups(this.storage);
      this.hasBackup = false;
      await this.storage.removeItem(STORAGE_KEYS.history);
      this.publishSnapshot({ entries: [], corruptText: null });
    });
  }

  private async readHistory(): Promise<ParsedHistory> {
    const text = await this.storage.getItem(STORAGE_KEYS.history);
    if (this.cache?.text !== text) this.cache = { text, history: await parseHistory(text) };
    return this.cache.history;
  }

  private changeEntries<Result>(
    mutateEntries: (entries: HistoryEntry[]) => Result,
    maxByteCount = MAX_HISTORY_BYTES,
  ): Promise<Result> {
    return this.enqueue(async () => {
      const { entries: storedEntries, corruptText } = await this.readHistory();
      const entries = [...storedEntries];
      const result = mutateEntries(entries);
      const text = JSON.stringify(entries.map((entry) => entry.value));
      const byteCount = new TextEncoder().encode(text).length;
      if (byteCount > maxByteCount) {
        throw new HistoryFullError(`byteCount=${byteCount} exceeds maxByteCount=${maxByteCount}`);
      }
      if (corruptText !== null) {
        await writeHistoryBackup(this.storage, corruptText);
        this.hasBackup = true;
      }
      await this.storage.setItem(STORAGE_KEYS.history, text);
      this.cache = { text, history: { entries, corruptText: null } };
      this.publishSnapshot(this.cache.history);
      return result;
    });
  }

  private publishSnapshot({ entries, corruptText }: ParsedHistory): void {
    const records = entries.filter((entry) => entry.isValid).map((entry) => entry.value);
    const hasInvalidData =
      this.hasBackup || corruptText !== null || records.length < entries.length;
    this.onChange({ status: 'ready', records, hasInvalidData });
  }
}

function findRecord(
  entries: HistoryEntry[],
  recordId: string,
): { record: SavedCalc; index: number } | null {
  for (const [index, entry] of entries.entries()) {
    if (entry.isValid && entry.value.id === recordId) return { record: entry.value, index };
  }
  return null;
}
