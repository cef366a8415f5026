import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { HistoryRow } from './HistoryRow';
import { formatRecordDate } from '../../domain/text/formatDates';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import type { SavedCalc } from '../../storage/schemas';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';

interface HistoryListProps {
  records: SavedCalc[];
  isReadOnly: boolean;
  header: ReactElement;
  onOpen: (record: SavedCalc) => void;
  onRename: (record: SavedCalc) => void;
  onDelete: (recordId: string) => void;
}

export function HistoryList({
  records,
  isReadOnly,
  header,
  onOpen,
  onRename,
  onDelete,
}: HistoryListProps): ReactNode {
  const now = useCurrentDate();
  return (
    <FlatList
      data={records}
      initialNumToRender={9}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={
        <AppText size="caption" color="textMuted" style={styles.hint}>
          {isReadOnly ? 'Tap to open.' : 'Tap to open. Swipe to delete. Hold to rename.'}
        </AppText>
      }
      renderItem={({ item: record }) => (
        <View style={styles.item}>
          <HistoryRow
            title={record.title}
            dateText={formatRecordDate(new Date(record.createdAt), now)}
            input={record.input}
            isReadOnly={isReadOnly}
            onOpen={() => onOpen(record)}
            onRename={() => onRename(record)}
            onDelete={() => onDelete(record.id)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of a toast.
  content: { paddingHorizontal: SPACING.lg, paddingBottom: 2 * SPACING.xl },
  item: { paddingBottom: SPACING.sm },
  hint: { marginTop: SPACING.xs, textAlign: 'center' },
});
