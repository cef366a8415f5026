import type { LaunchState } from './readLaunchState';
import { STORAGE_KEYS } from './storageKeys';
import type { KeyValueStorage } from '../services/KeyValueStorage';

export function writeLaunchValue<Name extends keyof LaunchState>(
  storage: KeyValueStorage,
  name: Name,
  value: LaunchState[Name],
): Promise<void> {
  return storage.setItem(STORAGE_KEYS[name], JSON.stringify(value));
}
