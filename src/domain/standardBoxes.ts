import type { BoxCategory } from './boxCategories';
import boxes from './tables/boxes.json';

export interface BoxSize {
  /** Stored in users' history: never change or remove one. */
  id: string;
  category: BoxCategory;
  label: string;
  dimensions: string;
  volumeIn3: number;
  sortOrder: number;
}

/** Table 314.16(A), smallest volume first. Ties go to the lower `sortOrder`. */
export const STANDARD_BOXES: readonly BoxSize[] = [...(boxes as BoxSize[])].sort(
  (first, second) => first.volumeIn3 - second.volumeIn3 || first.sortOrder - second.sortOrder,
);

export function findBox(boxId: string | null): BoxSize | undefined {
  return STANDARD_BOXES.find((box) => box.id === boxId);
}

export function listBoxesInCategory(category: BoxCategory): BoxSize[] {
  return STANDARD_BOXES.filter((box) => box.category === category);
}
