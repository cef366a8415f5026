import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { Button } from '../components/common/Button';
import { ButtonBar } from '../components/common/ButtonBar';
import { DeviceWarnings } from '../components/common/DeviceWarnings';
import { FittedText } from '../components/common/FittedText';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScrollArea } from '../components/common/ScrollArea';
import { PanelToolbar } from '../components/panel/PanelToolbar';
import { Breakdown } from '../components/result/Breakdown';
import { OverfillSection } from '../components/result/OverfillSection';
import { ResultPanel } from '../components/result/ResultPanel';
import { RingSheet } from '../components/sheets/RingSheet';
import { TitleSheet } from '../components/sheets/TitleSheet';
import { useBoxChanges } from '../hooks/useBoxChanges';
import { useCalculator } from '../hooks/useCalculator';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { usePdfExport } from '../hooks/usePdfExport';
import { useSaveCalculation } from '../hooks/useSaveCalculation';

export function ResultScreen(): ReactNode {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const { evaluation } = useCalculator();
  const { applyRecommendation, ringSheetProps } = useBoxChanges({ hasUndoToast: true });
  const { startSave, titleSheetProps } = useSaveCalculation();
  const { exportPdf, isExporting } = usePdfExport();
  const scrollRef = useRef<ScrollView>(null);
  const { status } = evaluation.result;

  // A recommendation can be applied with the status scrolled out of view.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [status]);

  const footer = (
    <ButtonBar>
      <Button label="Save" leadingIcon={Bookmark} onPress={startSave} style={styles.button} />
      <Button
        label="Export PDF"
        leadingIcon={Share}
        isBusy={isExporting}
        onPress={exportPdf}
        style={styles.button}
      />
    </ButtonBar>
  );

  return (
    <Screen hasPanel footer={footer}>
      <PanelToolbar>
        <IconButton
          icon={ChevronLeft}
          size={26}
          color="onPanel"
          accessibilityLabel="Back"
          onPress={closeScreen}
        />
        <FittedText role="heading" size="label" weight="bold" color="onPanel">
          Result
        </FittedText>
      </PanelToolbar>
      <ScrollArea ref={scrollRef}>
        <ResultPanel evaluation={evaluation} onChooseBox={() => navigation.navigate('BoxPicker')} />
        <DeviceWarnings input={evaluation.input} />
        {status === 'fail' && (
          <OverfillSection evaluation={evaluation} onApplyRecommendation={applyRecommendation} />
        )}
        <Breakdown evaluation={evaluation} />
      </ScrollArea>
      {ringSheetProps && <RingSheet {...ringSheetProps} />}
      {titleSheetProps && <TitleSheet {...titleSheetProps} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
