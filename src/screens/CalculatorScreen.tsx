import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { CalculatorFooter } from './calculator/CalculatorFooter';
import { CalculatorForm } from './calculator/CalculatorForm';
import { CalculatorPanel } from './calculator/CalculatorPanel';
import { Screen } from '../components/common/Screen';
import { ScrollArea } from '../components/common/ScrollArea';
import { HowToCountSheet } from '../components/sheets/HowToCountSheet';
import type { CountingTopic } from '../domain/text/countingGuides';

/** Its three parts subscribe to the form themselves, so that a tap does not render the frame. */
export function CalculatorScreen(): ReactNode {
  const [guideTopic, setGuideTopic] = useState<CountingTopic | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  function scrollToTop(): void {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen hasPanel footer={<CalculatorFooter onReset={scrollToTop} />}>
      <CalculatorPanel />
      {/* The steppers stay in place when the contents line above them gains a line. */}
      <ScrollArea ref={scrollRef} maintainVisibleContentPosition={{ minIndexForVisible: 0 }}>
        <CalculatorForm onOpenGuide={setGuideTopic} />
      </ScrollArea>
      {guideTopic && <HowToCountSheet topic={guideTopic} onClose={() => setGuideTopic(null)} />}
    </Screen>
  );
}
