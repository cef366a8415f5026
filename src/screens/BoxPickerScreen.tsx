import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/common/AppText';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenTitle } from '../components/common/ScreenTitle';
import { ScrollArea } from '../components/common/ScrollArea';
import { BoxCategorySection } from '../components/picker/BoxCategorySection';
import { CustomVolumeCard } from '../components/picker/CustomVolumeCard';
import { HowToCountButton, HowToCountSheet } from '../components/sheets/HowToCountSheet';
import { BOX_CATEGORY_ORDER } from '../domain/boxCategories';
import { hasCompleteTotal } from '../domain/calculateFill';
import type { BoxChoice } from '../domain/selectBox';
import type { CountingTopic } from '../domain/text/countingGuides';
import { describeExactMinimum } from '../domain/text/describeResult';
import { formatVolume } from '../domain/text/formatNumbers';
import { useCalculator, useCalculatorDispatch } from '../hooks/useCalculator';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { SPACING } from '../theme/tokens';

export function BoxPickerScreen(): ReactNode {
  const closeScreen = useCloseScreen();
  const insets = useSafeAreaInsets();
  const { input, result } = useCalculator().evaluation;
  const dispatch = useCalculatorDispatch();
  const [guideTopic, setGuideTopic] = useState<CountingTopic | null>(null);
  const isTotalKnown = hasCompleteTotal(input, result.lines);
  const exactMinimum = describeExactMinimum(result);

  function chooseBox(choice: BoxChoice): void {
    dispatch({ type: 'selectBox', choice });
    closeScreen();
  }

  return (
    <Screen hasTextField>
      <ScreenTitle title="Choose a box">
        <IconButton
          icon={X}
          accessibilityLabel="Close"
          background="surfaceMuted"
          onPress={closeScreen}
        />
      </ScreenTitle>
      <ScrollArea contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xl }}>
        <View style={styles.introduction}>
          <View style={styles.requiredVolume}>
            <AppText color="textMuted">
              {isTotalKnown
                ? `Your contents need ${formatVolume(result.requiredIn3)}`
                : 'Sizes are in inches'}
            </AppText>
            {isTotalKnown && exactMinimum && (
              <AppText size="caption" color="textMuted">
                {exactMinimum}
              </AppText>
            )}
          </View>
          <HowToCountButton topic="box volume" onOpenGuide={setGuideTopic} />
        </View>
        <CustomVolumeCard
          selectedVolumeIn3={input.customVolumeIn3}
          onSelect={(customVolumeIn3) => chooseBox({ customVolumeIn3 })}
        />
        {BOX_CATEGORY_ORDER.map((category) => (
          <BoxCategorySection
            key={category}
            category={category}
            input={input}
            onSelect={(boxId) => chooseBox({ boxId })}
          />
        ))}
      </ScrollArea>
      {guideTopic && <HowToCountSheet topic={guideTopic} onClose={() => setGuideTopic(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  requiredVolume: { flexShrink: 1, paddingVertical: SPACING.sm },
  introduction: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
