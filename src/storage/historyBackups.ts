import { STORAGE_KEYS } from './storageKeys';
import type { KeyValueStorage } from '../services/KeyValueStorage';

function getBackupKey(index: number): string {
  return `${STORAGE_KEYS.history}.backup.${index}`;
}

/** Backups are numbered from 0 without gaps, so that a later one never replaces an earlier one. */
async function readBackups(storage: KeyValueStorage): Promise<string[]> {
  const backups: string[] = [];
  while (true) {
    const text = await storage.getItem(getBackupKey(backups.length));
    if (text === null) return backups;
    backups.push(text);
  }
}

export async function hasHistoryBackup(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.getItem(getBackupKey(0))) !== null;
}

export async function writeHistoryBackup(storage: KeyValueStorage, text: string): Promise<void> {
  const backups = await readBackups(storage);
  if (!backups.includes(text)) await storage.setItem(getBackupKey(backups.length), text);
}

export async function removeHistoryBackups(storage: KeyValueStorage): Promise<void> {
  const backups = await readBackups(storage);
  for (let index = backups.length - 1; index >= 0; index -= 1) {
    await storage.removeItem(getBackupKey(index));
  }
}
