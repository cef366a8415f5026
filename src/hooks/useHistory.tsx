import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';
import { useToast } from './useToast';
import {
  HistoryFullError,
  HistoryStore,
  type Deletion,
  type HistorySnapshot,
} from '../storage/HistoryStore';
import type { SavedCalc } from '../storage/schemas';

const HISTORY_FULL_MESSAGE =
  'History is full. Delete calculations you no longer need, then try again.';

/** Each change resolves with whether it was stored, and shows a toast if it was not. */
interface HistoryValue extends HistorySnapshot {
  reloadRecords: () => Promise<void>;
  addRecord: (record: SavedCalc) => Promise<boolean>;
  renameRecord: (recordId: string, title: string) => Promise<boolean>;
  deleteRecord: (recordId: string) => Promise<boolean>;
  deleteAllRecords: () => Promise<boolean>;
}

const HistoryContext = createContext<HistoryValue | null>(null);

export function HistoryProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const showToast = useToast();
  const [snapshot, setSnapshot] = useState<HistorySnapshot>({
    status: 'loading',
    records: [],
    hasInvalidData: false,
  });
  const [store] = useState(() => new HistoryStore(storage, setSnapshot));

  useEffect(() => {
    void store.loadRecords();
  }, [store]);

  async function runChange(failureMessage: string, change: () => Promise<void>): Promise<boolean> {
    try {
      await change();
      return true;
    } catch (error) {
      showToast({
        message: error instanceof HistoryFullError ? HISTORY_FULL_MESSAGE : failureMessage,
      });
      return false;
    }
  }

  function addRecord(record: SavedCalc): Promise<boolean> {
    return runChange('Couldn’t save. Your entries are still here; try again.', async () => {
      await store.addRecord(record);
      showToast({ message: 'Saved to History' });
    });
  }

  function renameRecord(recordId: string, title: string): Promise<boolean> {
    return runChange('Couldn’t rename. Try again.', () => store.renameRecord(recordId, title));
  }

  function undoDeletion(deletion: Deletion): void {
    store.undoDeletion(deletion).catch(() => {
      showToast({
        message: `Couldn’t bring back “${deletion.record.title}”`,
        action: { label: 'Retry', run: () => undoDeletion(deletion) },
        // This toast holds the only copy of the record.
        isPersistent: true,
      });
    });
  }

  function deleteRecord(recordId: string): Promise<boolean> {
    return runChange('Couldn’t delete. Try again.', async () => {
      const deletion = await store.deleteRecord(recordId);
      if (!deletion) return;
      showToast({
        message: `Deleted “${deletion.record.title}”`,
        action: { label: 'Undo', run: () => undoDeletion(deletion) },
      });
    });
  }

  function deleteAllRecords(): Promise<boolean> {
    return runChange('Couldn’t delete. Try again.', async () => {
      await store.deleteAllRecords();
      showToast({ message: 'Deleted all calculations' });
    });
  }

  async function reloadRecords(): Promise<void> {
    const isLoaded = await store.loadRecords();
    if (!isLoaded) showToast({ message: 'Still can’t read them. Try restarting the app.' });
  }

  const value = {
    ...snapshot,
    reloadRecords,
    addRecord,
    renameRecord,
    deleteRecord,
    deleteAllRecords,
  };
  return <HistoryContext value={value}>{children}</HistoryContext>;
}

export function useHistory(): HistoryValue {
  return useRequiredContext(HistoryContext);
}
