import type { ReactNode } from 'react';

import { ConductorsSection } from '../../components/calculator/ConductorsSection';
import { DevicesSection } from '../../components/calculator/DevicesSection';
import { FittingsSection } from '../../components/calculator/FittingsSection';
import type { SectionProps } from '../../components/calculator/FormSection';
import { GroundsSection } from '../../components/calculator/GroundsSection';
import { QuickAddSection } from '../../components/calculator/QuickAddSection';
import { useCalculator, useCalculatorDispatch } from '../../hooks/useCalculator';

export function CalculatorForm({ onOpenGuide }: Pick<SectionProps, 'onOpenGuide'>): ReactNode {
  const { draft, canUndo } = useCalculator();
  const dispatch = useCalculatorDispatch();
  const sectionProps = { form: draft.form, dispatch, onOpenGuide };
  return (
    <>
      <QuickAddSection {...sectionProps} canUndo={canUndo} />
      <ConductorsSection {...sectionProps} />
      <GroundsSection {...sectionProps} />
      <DevicesSection {...sectionProps} />
      <FittingsSection {...sectionProps} />
    </>
  );
}
