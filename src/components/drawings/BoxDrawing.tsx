import { memo, type ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

import { BOX_DRAWING_SHAPES, type DrawingName } from './boxDrawingShapes';
import type { BoxSelection } from '../../domain/CalcInput';
import { findBox } from '../../domain/standardBoxes';
import type { ColorName } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';

export function getDrawingName({ boxId }: BoxSelection): DrawingName {
  return findBox(boxId)?.category ?? 'custom';
}

interface BoxDrawingProps {
  name: DrawingName;
  size?: number;
  color?: ColorName;
}

export const BoxDrawing = memo(function BoxDrawing({
  name,
  size = 40,
  color = 'text',
}: BoxDrawingProps): ReactNode {
  const { colors } = useTheme();
  const xml = `<svg viewBox="0 0 48 48" fill="none" stroke="currentColor" stroke-width="1.8" stroke-linejoin="round" stroke-linecap="round">${BOX_DRAWING_SHAPES[name]}</svg>`;
  return <SvgXml aria-hidden xml={xml} width={size} height={size} color={colors[color]} />;
});
