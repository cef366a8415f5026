import { useEffect, useRef } from 'react';

import { useServices } from './useServices';
import { useToast } from './useToast';
import type { Draft } from '../domain/reduceCalculator';
import { writeLaunchValue } from '../storage/writeLaunchValue';

/** Writes `draft` after each change. A run of failed writes shows one toast. */
export function useDraftPersistence(draft: Draft): void {
  const { storage } = useServices();
  const showToast = useToast();
  const previousDraft = useRef(draft);
  const hasLastWriteFailed = useRef(false);

  useEffect(() => {
    if (draft === previousDraft.current) return;
    previousDraft.current = draft;
    writeLaunchValue(storage, 'draft', draft).then(
      () => {
        hasLastWriteFailed.current = false;
      },
      () => {
        if (hasLastWriteFailed.current) return;
        hasLastWriteFailed.current = true;
        showToast({ message: 'Couldn’t store your entries. They stay until you close the app.' });
      },
    );
  }, [draft, storage, showToast]);
}
