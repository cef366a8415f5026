import { BOX_CATEGORIES, type BoxCategory } from './boxCategories';
import { getBoxGangCount, hasBox } from './boxVolume';
import { MAX_GANG_COUNT, type CalcInput } from './CalcInput';
import { calculateFill } from './calculateFill';
import { canMountDevices, countDeviceGangs } from './deviceMounting';
import { selectBox } from './selectBox';
import { findBox, listBoxesInCategory } from './standardBoxes';

export interface BoxMatch {
  boxId: string;
  boxGangCount: number;
}

/** Too shallow to wire a device in: 1-1/4 deep, and 3 × 2 boxes under 2-1/2 deep. */
const SHALLOW_BOX_IDS = [
  'round-4x1-1-4',
  'square-4x1-1-4',
  'square-4-11-16x1-1-4',
  'device-3x2x1-1-2',
  'device-3x2x2',
  'device-3x2x2-1-4',
];

/** The categories that can take the current box's place, most similar first. */
export function listReplacementCategories(input: CalcInput): BoxCategory[] {
  const category = findBox(input.boxId)?.category ?? 'custom';
  if (category === 'masonry') return ['masonry'];
  if (category === 'FS' || category === 'FD') return ['FD'];
  if (countDeviceGangs(input.devices) >= 3) return ['device3x2'];
  if (category === 'square4_1116') return ['square4_1116'];
  if (category === 'square4' || category === 'custom') return ['square4', 'square4_1116'];
  return [category, 'square4', 'square4_1116'];
}

/** The smallest passing box that mounts the devices, in the most similar category that has one. */
export function findBestMatchBox(input: CalcInput): BoxMatch | null {
  if (!hasBox(input)) return null;
  const deviceGangCount = countDeviceGangs(input.devices);
  const gangCount = Math.min(MAX_GANG_COUNT, Math.max(getBoxGangCount(input), deviceGangCount));

  const candidates = listReplacementCategories(input)
    .flatMap(listBoxesInCategory)
    .filter((box) => deviceGangCount === 0 || !SHALLOW_BOX_IDS.includes(box.id))
    .map((box) => ({
      boxId: box.id,
      boxGangCount: BOX_CATEGORIES[box.category].isPerGang ? gangCount : 1,
    }));

  const bestMatch = candidates.find((candidate) => {
    const appliedInput = selectBox(input, candidate);
    return canMountDevices(appliedInput) && calculateFill(appliedInput).status === 'pass';
  });
  return bestMatch ?? null;
}
