import { BOX_CATEGORIES } from '../boxCategories';
import type { CalcInput } from '../CalcInput';
import { countDeviceGangs, getDeviceGangCapacity } from '../deviceMounting';
import type { Evaluation } from '../evaluateForm';
import type { BoxRecommendation, Recommendation, RingRecommendation } from '../listRecommendations';
import { roundUp } from '../rounding';
import { findBox } from '../standardBoxes';
import { describeBox } from './describeBox';
import { formatFillPercent, formatVolume } from './formatNumbers';

export interface RecommendationText {
  caption: string;
  title: string;
  detail: string;
  warning: string | null;
}

function describeWarning({ warning, box, appliedInput }: BoxRecommendation): string | null {
  switch (warning) {
    case 'cannotMountDevices':
      return `Mounts only ${getDeviceGangCapacity(appliedInput)} of your ${countDeviceGangs(appliedInput.devices)} device gangs.`;
    case 'otherCategory':
      return `A ${BOX_CATEGORIES[box.category].shortName} box may not suit this job.`;
    case null:
      return null;
  }
}

function getCaption({ kind, box }: BoxRecommendation, input: CalcInput): string {
  if (kind === 'suggested') return 'Suggested box · smallest that passes';
  const isSameCategory = box.category === findBox(input.boxId)?.category;
  return isSameCategory ? 'Best match · same type' : 'Best match · suits this job';
}

function describeBoxRecommendation(
  recommendation: BoxRecommendation,
  input: CalcInput,
): RecommendationText {
  const { appliedInput, appliedResult } = recommendation;
  const isRingRemoved = appliedInput.extensionVolumeIn3 < input.extensionVolumeIn3;
  const figures = `${formatVolume(appliedResult.boxVolumeIn3)} · ${formatFillPercent(appliedResult)} full`;
  return {
    caption: getCaption(recommendation, input),
    title: describeBox(appliedInput),
    detail: isRingRemoved ? `${figures} · no ring` : figures,
    warning: describeWarning(recommendation),
  };
}

function describeRingRecommendation(
  { totalVolumeIn3 }: RingRecommendation,
  input: CalcInput,
): RecommendationText {
  const hasRing = input.extensionVolumeIn3 > 0;
  return {
    caption: 'Keep this box',
    title: hasRing ? 'Add more ring volume' : 'Add a ring or cover',
    detail: `Marked ${formatVolume(totalVolumeIn3)} or more${hasRing ? ' in total' : ''}`,
    warning: null,
  };
}

export function describeRecommendation(
  recommendation: Recommendation,
  input: CalcInput,
): RecommendationText {
  return recommendation.kind === 'ring'
    ? describeRingRecommendation(recommendation, input)
    : describeBoxRecommendation(recommendation, input);
}

/** For an over-filled custom box, which the table's metal boxes may not suit; otherwise null. */
export function describeMarkedBox({ input, result }: Evaluation): string | null {
  if (input.customVolumeIn3 === null) return null;
  return `Any box marked with at least ${formatVolume(roundUp(result.minNeededIn3, 2))} will do.`;
}

export function describeClampReminder({ hasClamps }: CalcInput): string | null {
  return hasClamps ? null : 'If the new box has clamps built in, turn Clamps on and recalculate.';
}
