import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Card, Divider } from '../components/common/Card';
import { Row } from '../components/common/Row';
import { Screen } from '../components/common/Screen';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { ScrollArea } from '../components/common/ScrollArea';
import { SectionHeader } from '../components/common/SectionHeader';
import { ValueRow } from '../components/common/ValueRow';
import { STORE_MESSAGES } from '../components/pro/storeMessages';
import { ActionRow } from '../components/settings/ActionRow';
import { ProStatusRow } from '../components/settings/ProStatusRow';
import { ThemeSelector } from '../components/settings/ThemeSelector';
import { DeleteAllSheet } from '../components/sheets/DeleteAllSheet';
import { EDITION_LABEL } from '../domain/text/messages';
import { useEntitlement } from '../hooks/useEntitlement';
import { useHistory } from '../hooks/useHistory';
import { useSettings } from '../hooks/useSettings';
import { useStoreRequest } from '../hooks/useStoreRequest';
import { useToast } from '../hooks/useToast';
import { SPACING } from '../theme/tokens';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { isPro } = useEntitlement();
  const { themeChoice, selectTheme } = useSettings();
  const { status, records, hasInvalidData, deleteAllRecords } = useHistory();
  const showToast = useToast();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const { activeRequest, sendRequest } = useStoreRequest((outcome) => {
    const message = STORE_MESSAGES[outcome];
    if (message) showToast({ message });
  });
  const hasSavedData = records.length > 0 || hasInvalidData;

  function openPro(): void {
    navigation.navigate('Pro');
  }

  function confirmDeleteAll(): void {
    setIsDeleteSheetOpen(false);
    void deleteAllRecords();
  }

  return (
    <Screen>
      <ScreenTitle title="Settings" />
      <ScrollArea>
        <Card>
          <ProStatusRow isPro={isPro} onOpenPro={openPro} />
          <Divider />
          <ActionRow
            label="Restore purchase"
            icon={RefreshCw}
            isBusy={activeRequest === 'restore'}
            onPress={() => sendRequest('restore')}
          />
        </Card>

        <SectionHeader title="Theme" />
        <Card style={styles.themeCard}>
          <ThemeSelector
            themeChoice={themeChoice}
            isPro={isPro}
            onSelect={selectTheme}
            onOpenPro={openPro}
          />
        </Card>

        <SectionHeader title="Code" />
        <Card>
          <ValueRow label="Code edition" value={EDITION_LABEL} />
          <Divider />
          <Row>
            <AppText size="caption" color="textMuted">
              Verify every result against the official code book before you install. Your local
              inspector has the final say.
            </AppText>
          </Row>
        </Card>

        <SectionHeader title="Your data" />
        <Card>
          <ValueRow
            label="Saved calculations"
            value={status === 'ready' ? String(records.length) : 'Unknown'}
          />
          <Divider />
          <ActionRow
            label="Delete all calculations"
            icon={hasSavedData && !isPro ? Lock : Trash}
            color="fail"
            isDisabled={!isPro || !hasSavedData}
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        </Card>

        <AppText size="caption" color="textMuted" style={styles.about}>
          No account. Your calculations stay on this phone.{'\n'}Cubicwire{' '}
          {Constants.expoConfig?.version}
        </AppText>
      </ScrollArea>
      {isDeleteSheetOpen && (
        <DeleteAllSheet
          recordCount={records.length}
          hasInvalidData={hasInvalidData}
          onConfirm={confirmDeleteAll}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  themeCard: { padding: 6 },
  about: { marginTop: SPACING.lg, textAlign: 'center' },
});
