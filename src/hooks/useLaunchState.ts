import { useEffect, useState } from 'react';

import { useServices } from './useServices';
import { readLaunchState, type LaunchState } from '../storage/readLaunchState';

/** Null until storage has answered. */
export function useLaunchState(): LaunchState | null {
  const { storage } = useServices();
  const [launchState, setLaunchState] = useState<LaunchState | null>(null);

  useEffect(() => {
    void readLaunchState(storage).then(setLaunchState);
  }, [storage]);

  return launchState;
}
