import type { ReactNode } from 'react';

import { STORE_MESSAGES } from './storeMessages';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { StoreOutcome } from '../../hooks/useEntitlement';
import type { ProPrice } from '../../hooks/useProPrice';
import type { StoreRequest } from '../../hooks/useStoreRequest';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface PurchaseActionsProps {
  price: ProPrice;
  activeRequest: StoreRequest | null;
  outcome: StoreOutcome | null;
  onSendRequest: (request: StoreRequest) => void;
}

function getBuyLabel({ price, activeRequest }: PurchaseActionsProps): string {
  if (activeRequest === 'buy') return 'Waiting for the store…';
  if (price.isLoading) return 'Buy Pro · getting price…';
  return price.priceString ? `Buy Pro · ${price.priceString}` : 'Buy Pro';
}

function getMessage({ price, activeRequest, outcome }: PurchaseActionsProps): string | null {
  if (activeRequest) return null;
  if (outcome) return STORE_MESSAGES[outcome];
  const isPriceUnavailable = !price.isLoading && price.priceString === null;
  return isPriceUnavailable ? 'Price unavailable. The store shows it before you pay.' : null;
}

export function PurchaseActions(props: PurchaseActionsProps): ReactNode {
  const { activeRequest, outcome, onSendRequest } = props;
  const message = getMessage(props);
  useAnnouncement(message);

  return (
    <>
      {message && (
        <Notice isFilled tone={outcome === 'unavailable' ? 'error' : 'info'} message={message} />
      )}
      <Button
        label={getBuyLabel(props)}
        variant="accent"
        isBusy={activeRequest === 'buy'}
        isDisabled={activeRequest === 'restore'}
        onPress={() => onSendRequest('buy')}
      />
      <Button
        label={activeRequest === 'restore' ? 'Restoring…' : 'Restore purchase'}
        isBusy={activeRequest === 'restore'}
        isDisabled={activeRequest === 'buy'}
        onPress={() => onSendRequest('restore')}
      />
    </>
  );
}
