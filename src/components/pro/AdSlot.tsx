import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useEntitlement } from '../../hooks/useEntitlement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';

/** Mounts the banner for a free user who is online, until a load fails. */
export function AdSlot(): ReactNode {
  const navigation = useNavigation();
  const { AdBanner } = useServices();
  const { isPro } = useEntitlement();
  const isOnline = useIsOnline();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  if (isPro || !isOnline || hasLoadFailed) return null;
  return (
    <AdBanner
      onOpenPro={() => navigation.navigate('Pro')}
      onLoadError={() => setHasLoadFailed(true)}
    />
  );
}
