import { v4 as createUuid } from 'uuid';

import type { SavedCalc } from './schemas';
import type { CalcInput } from '../domain/CalcInput';
import { calculateFill } from '../domain/calculateFill';
import { EDITION_LABEL } from '../domain/text/messages';

export function createSavedCalc(title: string, input: CalcInput, date: Date): SavedCalc {
  const timestamp = date.toISOString();
  return {
    id: createUuid(),
    title,
    createdAt: timestamp,
    updatedAt: timestamp,
    input,
    result: calculateFill(input),
    editionLabel: EDITION_LABEL,
  };
}
