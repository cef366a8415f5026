import { useState, type ReactNode } from 'react';
import type { AccessibilityActionEvent } from 'react-native';

import { describeRecord, RecordSummary, type RecordSummaryProps } from './RecordSummary';
import { SwipeToDelete } from './SwipeToDelete';
import { Card } from '../common/Card';
import { PressableRow } from '../common/Row';

const ACCESSIBILITY_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
];

interface HistoryRowProps extends RecordSummaryProps {
  isReadOnly: boolean;
  onOpen: () => void;
  onRename: () => void;
  onDelete: () => void;
}

export function HistoryRow({
  isReadOnly,
  onOpen,
  onRename,
  onDelete,
  ...summary
}: HistoryRowProps): ReactNode {
  const [isSwiped, setIsSwiped] = useState(false);

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'rename') onRename();
    if (nativeEvent.actionName === 'delete') onDelete();
  }

  const editProps = {
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: runAccessibilityAction,
    // A touch that swipes the row, or that closes it again, is not a press.
    onPress: isSwiped ? undefined : onOpen,
    onLongPress: isSwiped ? undefined : onRename,
  };
  const row = (
    <PressableRow
      accessibilityLabel={describeRecord(summary)}
      {...(isReadOnly ? { onPress: onOpen } : editProps)}
    >
      <RecordSummary {...summary} />
    </PressableRow>
  );

  return (
    <Card testID="history-row">
      {isReadOnly ? (
        row
      ) : (
        <SwipeToDelete name={summary.title} onDelete={onDelete} onSwipedChange={setIsSwiped}>
          {row}
        </SwipeToDelete>
      )}
    </Card>
  );
}
