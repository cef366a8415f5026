import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScrollArea } from '../components/common/ScrollArea';
import { Stack } from '../components/common/Stack';
import { PanelToolbar } from '../components/panel/PanelToolbar';
import { ProBenefits } from '../components/pro/ProBenefits';
import { ProHeader } from '../components/pro/ProHeader';
import { PurchaseActions } from '../components/pro/PurchaseActions';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useEntitlement, type StoreOutcome } from '../hooks/useEntitlement';
import { useProPrice } from '../hooks/useProPrice';
import { useStoreRequest } from '../hooks/useStoreRequest';
import { SPACING } from '../theme/tokens';

export function ProScreen(): ReactNode {
  const closeScreen = useCloseScreen();
  const { isPro } = useEntitlement();
  const price = useProPrice();
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);
  const { activeRequest, sendRequest } = useStoreRequest(setOutcome);
  useAnnouncement(isPro ? 'Pro is unlocked' : null);

  const footer = (
    <Stack gap="sm" style={styles.actions}>
      {isPro ? (
        <Button label="Done" variant="accent" onPress={closeScreen} />
      ) : (
        <PurchaseActions
          price={price}
          activeRequest={activeRequest}
          outcome={outcome}
          onSendRequest={sendRequest}
        />
      )}
    </Stack>
  );

  return (
    <Screen hasPanel footer={footer}>
      <PanelToolbar style={styles.toolbar}>
        <IconButton
          icon={X}
          accessibilityLabel="Close"
          color="onPanel"
          background="panelRaised"
          onPress={closeScreen}
        />
      </PanelToolbar>
      <ScrollArea tabIndex={0}>
        <ProHeader isUnlocked={isPro} />
        <ProBenefits isUnlocked={isPro} />
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'flex-end', paddingHorizontal: SPACING.lg },
  actions: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
