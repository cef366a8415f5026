import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { ScrollArea } from '../components/common/ScrollArea';
import { HistoryList } from '../components/history/HistoryList';
import { HistoryNotices } from '../components/history/HistoryNotices';
import { LockedHistory } from '../components/history/LockedHistory';
import { TitleSheet } from '../components/sheets/TitleSheet';
import { restoreAutomaticSizes } from '../domain/resolveAutomaticSizes';
import { useCalculatorDispatch } from '../hooks/useCalculator';
import { useEntitlement } from '../hooks/useEntitlement';
import { useHistory } from '../hooks/useHistory';
import type { SavedCalc } from '../storage/schemas';
import { useTheme } from '../theme/useTheme';

export function HistoryScreen(): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { isPro } = useEntitlement();
  const { status, records, hasInvalidData, reloadRecords, renameRecord, deleteRecord } =
    useHistory();
  const dispatch = useCalculatorDispatch();
  const [recordToRename, setRecordToRename] = useState<SavedCalc | null>(null);

  function openPro(): void {
    navigation.navigate('Pro');
  }

  function openCalculator(): void {
    navigation.navigate('Tabs', { screen: 'Calculator' });
  }

  function openRecord({ id, input }: SavedCalc): void {
    dispatch({ type: 'loadDraft', draft: { form: restoreAutomaticSizes(input), recordId: id } });
    openCalculator();
  }

  const notices = (
    <HistoryNotices isReadOnly={!isPro} hasInvalidData={hasInvalidData} onOpenPro={openPro} />
  );

  function renderEmptyContent(): ReactNode {
    if (status === 'loading') {
      return (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={colors.text}
          style={styles.spinner}
        />
      );
    }
    if (status === 'readFailed') {
      return (
        <EmptyState
          icon={TriangleAlert}
          title="History couldn’t be read"
          message="Your saved calculations are still on this phone. Nothing has been changed or deleted."
          actionLabel="Retry"
          onAction={reloadRecords}
        />
      );
    }
    if (!isPro) return <LockedHistory onOpenPro={openPro} />;
    return (
      <>
        {notices}
        <EmptyState
          icon={Bookmark}
          title="No saved calculations yet."
          message="Check a box, then tap Save to keep it here."
          actionLabel="Open the calculator"
          onAction={openCalculator}
        />
      </>
    );
  }

  return (
    <Screen>
      <ScreenTitle title="History" />
      {records.length === 0 ? (
        <ScrollArea>{renderEmptyContent()}</ScrollArea>
      ) : (
        <HistoryList
          records={records}
          isReadOnly={!isPro}
          header={notices}
          onOpen={openRecord}
          onRename={setRecordToRename}
          onDelete={deleteRecord}
        />
      )}
      {recordToRename && (
        <TitleSheet
          heading="Rename calculation"
          submitLabel="Rename"
          initialTitle={recordToRename.title}
          onSubmit={(title) => renameRecord(recordToRename.id, title)}
          onClose={() => setRecordToRename(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1 } });
