import { memo, type PropsWithChildren, type ReactNode } from 'react';

import type { CalcForm } from '../../domain/CalcInput';
import type { CountingTopic } from '../../domain/text/countingGuides';
import type { CalculatorDispatch } from '../../hooks/useCalculator';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { HowToCountButton } from '../sheets/HowToCountSheet';

/** The props of each section of the Calculator's form. */
export interface SectionProps {
  form: CalcForm;
  dispatch: CalculatorDispatch;
  onOpenGuide: (topic: CountingTopic) => void;
}

interface HeaderProps extends Pick<SectionProps, 'onOpenGuide'> {
  title: string;
  topic: CountingTopic;
}

const Header = memo(function Header({ title, topic, onOpenGuide }: HeaderProps): ReactNode {
  return (
    <SectionHeader title={title}>
      <HowToCountButton topic={topic} onOpenGuide={onOpenGuide} />
    </SectionHeader>
  );
});

export function FormSection({
  children,
  ...headerProps
}: PropsWithChildren<HeaderProps>): ReactNode {
  return (
    <>
      <Header {...headerProps} />
      <Card>{children}</Card>
    </>
  );
}
