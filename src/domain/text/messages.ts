import { MAX_DEVICE_COUNT, MAX_VOLUME_IN3 } from '../CalcInput';
import type { Verdict } from '../CalcResult';
import type { VolumeErrorCode } from '../parseVolume';

export const EDITION_LABEL = '2023';
export const CODE_REFERENCE = `${EDITION_LABEL} NEC 314.16`;

export const VERDICT_LABELS: Record<Verdict, string> = { pass: 'PASS', fail: 'FAIL' };
export const FIT_LABELS: Record<Verdict, string> = { pass: 'Fits', fail: 'Too small' };

export const DISCLAIMER =
  'Verify this result against the official code book before you install. It covers volume only.';

export const DEVICE_LIMIT_MESSAGE = `A box can have up to ${MAX_DEVICE_COUNT} devices.`;

export const NO_STANDARD_BOX_MESSAGE = 'No standard box fits; use a larger box or a custom volume.';

export const VOLUME_ERROR_MESSAGES: Record<VolumeErrorCode, string> = {
  empty: 'Enter the volume marked on the box.',
  notDecimal:
    'Enter a decimal number like 18.5, with no fraction, space, letter or thousands comma.',
  outOfRange: `Must be greater than 0 and at most ${MAX_VOLUME_IN3} in³.`,
};

export const RING_ERROR_MESSAGES: Record<VolumeErrorCode, string> = {
  ...VOLUME_ERROR_MESSAGES,
  outOfRange: `Ring volume must be from 0 to ${MAX_VOLUME_IN3} in³.`,
};
