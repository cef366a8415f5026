import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** False until the connection is confirmed. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(false);

  useEffect(() => {
    void network.checkIsOnline().then(setIsOnline);
    return network.subscribe(setIsOnline);
  }, [network]);

  return isOnline;
}
