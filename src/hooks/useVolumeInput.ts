import { useState } from 'react';

import type { ParsedVolume, VolumeErrorCode } from '../domain/parseVolume';

interface VolumeInput {
  text: string;
  changeText: (text: string) => void;
  /** Null while the text is invalid. */
  volumeIn3: number | null;
  errorCode: VolumeErrorCode | null;
  submitVolume: () => void;
}

/** Text on the way to a number such as `.5`: an error only once it is submitted. */
const INCOMPLETE_TEXT_PATTERN = /^\s*[.,]?$/;

export function useVolumeInput(
  parseText: (text: string) => ParsedVolume,
  onSubmit: (volumeIn3: number) => void,
  initialText = '',
): VolumeInput {
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parsed = parseText(text);
  const isErrorVisible = isSubmitted || !INCOMPLETE_TEXT_PATTERN.test(text);

  function changeText(nextText: string): void {
    setText(nextText);
    setIsSubmitted(false);
  }

  function submitVolume(): void {
    if ('volumeIn3' in parsed) onSubmit(parsed.volumeIn3);
    else setIsSubmitted(true);
  }

  return {
    text,
    changeText,
    volumeIn3: 'volumeIn3' in parsed ? parsed.volumeIn3 : null,
    errorCode: 'errorCode' in parsed && isErrorVisible ? parsed.errorCode : null,
    submitVolume,
  };
}
