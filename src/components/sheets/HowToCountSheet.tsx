import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { COUNTING_GUIDES, type CountingTopic } from '../../domain/text/countingGuides';
import { createStylesHook } from '../../theme/createStylesHook';
import { RADII, SPACING } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { FittedText } from '../common/FittedText';
import { TextButton } from '../common/TextButton';

interface HowToCountButtonProps {
  topic: CountingTopic;
  onOpenGuide: (topic: CountingTopic) => void;
}

export function HowToCountButton({ topic, onOpenGuide }: HowToCountButtonProps): ReactNode {
  return (
    <TextButton
      icon={Info}
      label="How to count"
      accessibilityLabel={`How to count ${topic}`}
      onPress={() => onOpenGuide(topic)}
    />
  );
}

export function HowToCountSheet({
  topic,
  onClose,
}: {
  topic: CountingTopic;
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheet title={`How to count ${topic}`} onClose={onClose}>
      {COUNTING_GUIDES[topic].map((sentence, index) => (
        <View key={sentence} style={styles.item}>
          <View style={styles.marker}>
            <FittedText size="caption" weight="bold">
              {index + 1}
            </FittedText>
          </View>
          <AppText style={styles.sentence}>{sentence}</AppText>
        </View>
      ))}
    </BottomSheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  item: { flexDirection: 'row', gap: SPACING.md },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceMuted,
  },
  sentence: { paddingTop: 2 },
}));
