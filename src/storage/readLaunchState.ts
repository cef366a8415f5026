import { parse, type GenericSchema } from 'valibot';

import { draftSchema, entitlementSchema, settingsSchema, type Settings } from './schemas';
import { STORAGE_KEYS } from './storageKeys';
import { FREE_ENTITLEMENT, type Entitlement } from '../domain/entitlement';
import { EMPTY_DRAFT, type Draft } from '../domain/reduceCalculator';
import type { KeyValueStorage } from '../services/KeyValueStorage';

/** The small values that the first frame depends on. History loads separately. */
export interface LaunchState {
  settings: Settings;
  entitlement: Entitlement;
  draft: Draft;
}

const DEFAULT_SETTINGS: Settings = { theme: 'system' };

async function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: GenericSchema<unknown, Value>,
  defaultValue: Value,
): Promise<Value> {
  try {
    const text = await storage.getItem(key);
    return text === null ? defaultValue : parse(schema, JSON.parse(text));
  } catch {
    return defaultValue;
  }
}

/** Never rejects: a value that is absent, unreadable or invalid gives its default. */
export async function readLaunchState(storage: KeyValueStorage): Promise<LaunchState> {
  const [settings, entitlement, draft] = await Promise.all([
    readValue(storage, STORAGE_KEYS.settings, settingsSchema, DEFAULT_SETTINGS),
    readValue(storage, STORAGE_KEYS.entitlement, entitlementSchema, FREE_ENTITLEMENT),
    readValue(storage, STORAGE_KEYS.draft, draftSchema, EMPTY_DRAFT),
  ]);
  return { settings, entitlement, draft };
}
