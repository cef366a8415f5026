import { memo, type PropsWithChildren, type ReactNode } from 'react';

import type { CountingTopic } from '../../domain/text/countingGuides';
import type { CalculatorDispatch } from '../../hooks/useCalculator';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { HowToCountButton } from '../sheets/HowToCountSheet';

/** Each section adds only the form fields that it shows, so that other changes skip it. */
export interface SectionProps {
  dispatch: CalculatorDispatch;
  onOpenGuide: (topic: CountingTopic) => void;
}

interface FormSectionHeaderProps extends Pick<SectionProps, 'onOpenGuide'> {
  title: string;
  topic: CountingTopic;
}

const FormSectionHeader = memo(function FormSectionHeader({
  title,
  topic,
  onOpenGuide,
}: FormSectionHeaderProps): ReactNode {
  return (
    <SectionHeader title={title}>
      <HowToCountButton topic={topic} onOpenGuide={onOpenGuide} />
    </SectionHeader>
  );
});

export function FormSection({
  children,
  ...headerProps
}: PropsWithChildren<FormSectionHeaderProps>): ReactNode {
  return (
    <>
      <FormSectionHeader {...headerProps} />
      <Card>{children}</Card>
    </>
  );
}
