import BookOpen from 'lucide-react-native/icons/book-open';
import { Fragment, type ReactNode } from 'react';

import { BreakdownLine } from './BreakdownLine';
import type { Evaluation } from '../../domain/evaluateForm';
import { describeCombinedGrounds } from '../../domain/text/describeResult';
import { formatVolume } from '../../domain/text/formatNumbers';
import { DISCLAIMER } from '../../domain/text/messages';
import { Card, Divider } from '../common/Card';
import { Notice } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';
import { Stack } from '../common/Stack';
import { ValueRow } from '../common/ValueRow';

export function Breakdown({ evaluation }: { evaluation: Evaluation }): ReactNode {
  const { input, result } = evaluation;
  const combinedGrounds = describeCombinedGrounds(evaluation);
  return (
    <>
      <SectionHeader title="Breakdown" />
      <Stack>
        <Card testID="breakdown">
          {result.lines.map((line) => (
            <Fragment key={line.label}>
              <BreakdownLine line={line} input={input} />
              <Divider />
            </Fragment>
          ))}
          <ValueRow
            label="Required volume"
            labelWeight="bold"
            value={formatVolume(result.requiredIn3)}
          />
        </Card>
        {combinedGrounds && <Notice message={combinedGrounds} />}
        <Notice icon={BookOpen} message={DISCLAIMER} />
      </Stack>
    </>
  );
}
