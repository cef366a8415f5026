import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { parseTitle } from '../../domain/parseTitle';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { AppText } from '../common/AppText';
import { TextField } from '../common/TextField';

export interface TitleSheetProps {
  heading: string;
  submitLabel: string;
  initialTitle: string;
  /** Resolves with whether the title was stored. If not, the sheet stays open with its text. */
  onSubmit: (title: string) => Promise<boolean>;
  onClose: () => void;
}

export function TitleSheet({
  heading,
  submitLabel,
  initialTitle,
  onSubmit,
  onClose,
}: TitleSheetProps): ReactNode {
  const fieldRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialTitle);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { isRunning, runTask } = useExclusiveTask();
  const parsed = parseTitle(text);
  const isErrorVisible = isSubmitted || text !== '';

  async function submitTitle(): Promise<void> {
    setIsSubmitted(true);
    if ('title' in parsed && (await onSubmit(parsed.title))) onClose();
  }

  return (
    <BottomSheet
      title={heading}
      action={{ label: submitLabel, isBusy: isRunning, onPress: () => runTask(submitTitle) }}
      hasUnsavedInput
      onShow={() => fieldRef.current?.focus()}
      onClose={onClose}
    >
      <AppText color="textMuted">Give it a title, such as the room or the job.</AppText>
      <TextField
        ref={fieldRef}
        accessibilityLabel="Title"
        placeholder="Title"
        returnKeyType="done"
        value={text}
        errorMessage={'errorMessage' in parsed && isErrorVisible ? parsed.errorMessage : null}
        onChangeText={setText}
        onSubmitEditing={() => runTask(submitTitle)}
      />
    </BottomSheet>
  );
}
