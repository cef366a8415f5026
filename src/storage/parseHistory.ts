import { is } from 'valibot';

import { savedCalcSchema, type SavedCalc } from './schemas';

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

export function parseHistory(text: string | null): ParsedHistory {
  const values = text === null ? [] : parseJsonArray(text);
  if (values === null) return { entries: [], corruptText: text };
  return { entries: values.map(validateEntry), corruptText: null };
}
