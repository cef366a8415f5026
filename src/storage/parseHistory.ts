import { is } from 'valibot';

import { savedCalcSchema, type SavedCalc } from './schemas';

const VALIDATION_BATCH_SIZE = 25;

/** One element of the stored array. An invalid one is written back unchanged. */
export type HistoryEntry = { isValid: true; value: SavedCalc } | { isValid: false; value: unknown };

export interface ParsedHistory {
  entries: HistoryEntry[];
  /** The stored text, if it is not a JSON array. */
  corruptText: string | null;
}

function parseJsonArray(text: string): unknown[] | null {
  try {
    const value: unknown = JSON.parse(text);
    return Array.isArray(value) ? value : null;
  } catch {
    return null;
  }
}

function validateEntry(value: unknown): HistoryEntry {
  return is(savedCalcSchema, value) ? { isValid: true, value } : { isValid: false, value };
}

/** Yields between batches, so that a long history does not delay taps just after launch. */
async function validateEntries(values: unknown[]): Promise<HistoryEntry[]> {
  const entries: HistoryEntry[] = [];
  for (const value of values) {
    entries.push(validateEntry(value));
    if (entries.length % VALIDATION_BATCH_SIZE === 0)
      await new Promise((resolve) => setTimeout(resolve, 0));
  }
  return entries;
}

export async function parseHistory(text: string | null): Promise<ParsedHistory> {
  const values = text === null ? [] : parseJsonArray(text);
  if (values === null) return { entries: [], corruptText: text };
  return { entries: await validateEntries(values), corruptText: null };
}
