import { useNavigation, useScrollToTop } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { CalculatorActions } from '../components/calculator/CalculatorActions';
import { ConductorsSection } from '../components/calculator/ConductorsSection';
import { DevicesSection } from '../components/calculator/DevicesSection';
import { FittingsSection } from '../components/calculator/FittingsSection';
import { GroundsSection } from '../components/calculator/GroundsSection';
import { QuickAddSection } from '../components/calculator/QuickAddSection';
import { SummaryPanel } from '../components/calculator/SummaryPanel';
import { Screen } from '../components/common/Screen';
import { ScrollArea } from '../components/common/ScrollArea';
import { AdSlot } from '../components/pro/AdSlot';
import { HowToCountSheet } from '../components/sheets/HowToCountSheet';
import { RingSheet } from '../components/sheets/RingSheet';
import { TitleSheet } from '../components/sheets/TitleSheet';
import { EMPTY_FORM } from '../domain/CalcInput';
import type { CountingTopic } from '../domain/text/countingGuides';
import { describeMissingContents } from '../domain/text/describeMissingInput';
import { useBoxChanges } from '../hooks/useBoxChanges';
import { useCalculator, useCalculatorDispatch } from '../hooks/useCalculator';
import { useSaveCalculation } from '../hooks/useSaveCalculation';
import { useToast } from '../hooks/useToast';
import { useUndoToast } from '../hooks/useUndoToast';

export function CalculatorScreen(): ReactNode {
  const navigation = useNavigation();
  const { draft, evaluation, canUndo } = useCalculator();
  const dispatch = useCalculatorDispatch();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const { applyRecommendation, openRingSheet, ringSheetProps } = useBoxChanges();
  const { startSave, titleSheetProps } = useSaveCalculation();
  const [guideTopic, setGuideTopic] = useState<CountingTopic | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  function resetForm(): void {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    if (isDeepEqual(draft.form, EMPTY_FORM)) return;
    dispatch({ type: 'reset' });
    showUndoToast('Calculator cleared');
  }

  function openDetails(): void {
    const message = describeMissingContents(evaluation);
    if (message) showToast({ message });
    else navigation.navigate('Result');
  }

  const sectionProps = { form: draft.form, dispatch, onOpenGuide: setGuideTopic };
  const footer = (
    <>
      <CalculatorActions onReset={resetForm} onSave={startSave} onOpenDetails={openDetails} />
      <AdSlot />
    </>
  );

  return (
    <Screen hasPanel footer={footer}>
      <SummaryPanel
        evaluation={evaluation}
        onChooseBox={() => navigation.navigate('BoxPicker')}
        onOpenRingSheet={openRingSheet}
        onApplyRecommendation={applyRecommendation}
      />
      <ScrollArea ref={scrollRef}>
        <QuickAddSection form={draft.form} canUndo={canUndo} dispatch={dispatch} />
        <ConductorsSection {...sectionProps} />
        <GroundsSection {...sectionProps} />
        <DevicesSection {...sectionProps} />
        <FittingsSection {...sectionProps} />
      </ScrollArea>
      {ringSheetProps && <RingSheet {...ringSheetProps} />}
      {titleSheetProps && <TitleSheet {...titleSheetProps} />}
      {guideTopic && <HowToCountSheet topic={guideTopic} onClose={() => setGuideTopic(null)} />}
    </Screen>
  );
}
